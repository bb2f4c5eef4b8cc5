import { StyleSheet, View } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Icon } from '../core/Icon'

const NOTICES = {
  deviceOnly: { icon: 'cellphone', color: 'textMuted', messageKey: 'dish.deviceOnly' },
  error: { icon: 'cloud-alert-outline', color: 'error', messageKey: 'dish.syncError' },
}

export function getSyncNoticeText(syncState, t) {
  return syncState in NOTICES ? t(NOTICES[syncState].messageKey) : null
}

/** Marks a dish that is not reaching the account. It renders nothing for the other sync states. */
export function SyncNotice({ syncState }) {
  const { t } = useTranslator()
  if (!(syncState in NOTICES)) return null
  const { icon, color, messageKey } = NOTICES[syncState]
  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant='caption' color={color}>
        {t(messageKey)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
})
