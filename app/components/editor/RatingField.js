import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useServices, useTranslator } from '../../context/AppContext'
import { MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Field } from '../core/Field'
import { Touchable } from '../core/Touchable'
import { STAR_VALUES, StarIcon } from '../dish/Stars'

export const RatingField = observer(function RatingField({ form }) {
  const { haptics } = useServices()
  const { t } = useTranslator()
  const { rating } = form.values

  function setRating(value) {
    haptics.playSelection()
    form.setValue('rating', value)
  }

  return (
    <Field label={t('editor.rating.label')}>
      <View style={styles.row}>
        <View role='radiogroup' aria-label={t('editor.rating.label')} style={styles.stars}>
          {STAR_VALUES.map(value => (
            <Touchable
              key={value}
              role='radio'
              label={t('dish.rating', { count: value })}
              aria-checked={value === rating}
              onPress={() => setRating(value === rating ? 0 : value)}
              style={styles.target}
            >
              <StarIcon isFilled={value <= rating} size={34} />
            </Touchable>
          ))}
        </View>
        {rating > 0 && (
          <Touchable label={t('editor.rating.clearLabel')} onPress={() => setRating(0)} style={styles.target}>
            <AppText variant='caption' color='textMuted' maxFontSizeMultiplier={1.4}>
              {t('editor.rating.clear')}
            </AppText>
          </Touchable>
        )}
      </View>
    </Field>
  )
})

const styles = StyleSheet.create({
  // The negative margins align the glyphs, not their touch targets, with the other fields.
  row: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: -SPACING.xs, marginVertical: -SPACING.xs },
  stars: { flexDirection: 'row' },
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
})
