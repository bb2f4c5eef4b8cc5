import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStores, useTranslator } from '../../context/AppContext'
import { AppText } from '../core/AppText'
import { Button } from '../core/Button'

/** The app cannot read Android's exact alarm setting, so this is a permanent note and not a warning. */
export const ExactAlarmNote = observer(function ExactAlarmNote() {
  const { reminderStore, toastStore } = useStores()
  const { t } = useTranslator()
  if (!reminderStore.mayNeedExactAlarms) return null

  return (
    <View>
      <AppText variant='caption' color='textMuted' style={styles.message}>
        {t('reminders.exactAlarmNote')}
      </AppText>
      <Button
        variant='link'
        isCompact
        title={t('common.openSettings')}
        onPress={() => toastStore.reportFailure(reminderStore.openExactAlarmSettings())}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  message: { textAlign: 'center' },
})
