import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { useStores, useTranslator } from '../../context/AppContext'
import { ROUTES } from '../../routes'
import { MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Icon } from '../core/Icon'
import { Touchable } from '../core/Touchable'
import { getSyncIndicator } from './syncIndicator'

export const SyncStatusButton = observer(function SyncStatusButton() {
  const navigation = useNavigation()
  const { syncStore } = useStores()
  const { t } = useTranslator()
  const { status, icon } = getSyncIndicator(syncStore)
  const label = t(`sync.label.${status}`, { count: syncStore.pendingCount })
  const color = status === 'error' ? 'error' : 'textMuted'

  return (
    <Touchable
      label={label}
      accessibilityHint={t('sync.openAccountHint')}
      onPress={() => navigation.navigate(ROUTES.account)}
      style={styles.button}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText variant='caption' color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Touchable>
  )
})

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
})
