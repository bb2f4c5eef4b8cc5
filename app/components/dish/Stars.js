import { StyleSheet, View } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { MAX_RATING } from '../../domain/limits'
import { Icon } from '../core/Icon'

export const STAR_VALUES = Array.from({ length: MAX_RATING }, (_, index) => index + 1)

export function StarIcon({ isFilled, size }) {
  return <Icon name={isFilled ? 'star' : 'star-outline'} color={isFilled ? 'star' : 'outline'} size={size} />
}

export function Stars({ rating, size = 15 }) {
  const { t } = useTranslator()
  return (
    <View accessible role='img' aria-label={t('dish.rating', { count: rating })} style={styles.row}>
      {STAR_VALUES.map(value => (
        <StarIcon key={value} isFilled={value <= rating} size={size} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
})
