import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '../components/core/Button'
import { EmptyState } from '../components/core/EmptyState'
import { LoadFailedState, LoadingState } from '../components/core/LoadStates'
import { FooterBar, Screen } from '../components/core/Screen'
import { ScrollContent } from '../components/core/ScrollContent'
import { ExactAlarmNote } from '../components/reminders/ExactAlarmNote'
import { ReminderList } from '../components/reminders/ReminderList'
import { ReminderSheet } from '../components/reminders/ReminderSheet'
import { ReminderWarning } from '../components/reminders/ReminderWarning'
import { useStores, useTranslator } from '../context/AppContext'
import { SPACING } from '../style/tokens'

const RemindersContent = observer(function RemindersContent({ onAdd, onEdit }) {
  const { remindersQuery } = useStores().reminderStore
  const { t } = useTranslator()
  if (remindersQuery.status === 'loading') return <LoadingState />
  if (remindersQuery.status === 'failed') return <LoadFailedState onRetry={remindersQuery.reload} />

  const addAction = { icon: 'plus', title: t('reminders.add'), onPress: onAdd }
  return remindersQuery.value.length === 0 ? (
    <>
      <ReminderWarning style={styles.emptyStateWarning} />
      <EmptyState
        icon='bell-outline'
        title={t('reminders.emptyTitle')}
        message={t('reminders.emptyMessage')}
        action={addAction}
      />
    </>
  ) : (
    <>
      <ScrollContent paddingBottom={SPACING.lg}>
        <ReminderWarning />
        <ReminderList reminders={remindersQuery.value} onEdit={onEdit} />
        <ExactAlarmNote />
      </ScrollContent>
      <FooterBar>
        <Button {...addAction} />
      </FooterBar>
    </>
  )
})

export function RemindersScreen() {
  const { reminderStore } = useStores()
  const { t } = useTranslator()
  const [sheetProps, setSheetProps] = useState(null)
  return (
    <Screen title={t('reminders.title')} hasBackButton>
      <RemindersContent
        onAdd={() => setSheetProps({ reminder: reminderStore.createReminder(), isNew: true })}
        onEdit={reminder => setSheetProps({ reminder, isNew: false })}
      />
      {sheetProps && <ReminderSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  emptyStateWarning: { margin: SPACING.lg, marginBottom: 0 },
})
