import { useState } from 'react'

import { useStores, useTranslator } from '../../context/AppContext'
import { MAX_SLOT_COUNT } from '../../domain/reminder'

/** `saveReminder` resolves to whether the reminder was saved. After a refusal, `errorText` gives the reason. */
export function useReminderSave() {
  const { reminderStore, toastStore } = useStores()
  const { t } = useTranslator()
  const [errorCode, setErrorCode] = useState(null)

  async function saveReminder(reminder) {
    const savePromise = reminderStore.saveReminder(reminder)
    if (!(await toastStore.reportFailure(savePromise))) return false
    const newErrorCode = await savePromise
    setErrorCode(newErrorCode)
    return newErrorCode === null
  }

  return {
    saveReminder,
    errorText: errorCode && t(`reminders.errors.${errorCode}`, { count: MAX_SLOT_COUNT }),
    clearError: () => setErrorCode(null),
  }
}
