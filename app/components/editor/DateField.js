import { observer } from 'mobx-react-lite'
import { useMemo, useState } from 'react'
import { Keyboard } from 'react-native'
import { Portal } from 'react-native-paper'

import { useStores, useTranslator } from '../../context/AppContext'
import { addCalendarDays, parseCalendarDate, toCalendarDate } from '../../domain/calendarDate'
import { useTheme } from '../../hooks/useTheme'
import { Chip, ChipGroup } from '../core/Chip'
import { Field } from '../core/Field'
import { DatePickerModal } from '../core/pickerModals'

/** A calendar that closes as soon as a day is tapped. */
function DatePicker({ calendarDate, onSelect, onClose }) {
  const { t, language } = useTranslator()
  const { colors } = useTheme()
  // The library draws the month at 70% opacity and the days at 12 pt, which is hard to read.
  const themeOverrides = {
    colors: { onSurfaceVariant: colors.text },
    fonts: { bodySmall: { fontSize: 16, lineHeight: 22 } },
  }
  const initialDate = useMemo(() => parseCalendarDate(calendarDate), [calendarDate])

  function selectDate({ date }) {
    onClose()
    onSelect(toCalendarDate(date))
  }

  return (
    <Portal theme={themeOverrides}>
      <DatePickerModal
        visible
        mode='single'
        locale={language}
        date={initialDate}
        allowEditing={false}
        saveLabel={t('editor.date.done')}
        onChange={selectDate}
        onConfirm={selectDate}
        onDismiss={onClose}
      />
    </Portal>
  )
}

export const DateField = observer(function DateField({ session }) {
  const { dateStore } = useStores()
  const { t, formatDate } = useTranslator()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const { form, photoDate } = session
  const { cookedOn } = form.values
  const dateText = formatDate(cookedOn, 'medium')
  const setDate = date => form.setValue('cookedOn', date)
  const presets = [
    { title: t('editor.date.today'), date: dateStore.today },
    { title: t('editor.date.yesterday'), date: addCalendarDays(dateStore.today, -1) },
  ]

  function openPicker() {
    Keyboard.dismiss()
    setIsPickerOpen(true)
  }

  return (
    <Field label={t('editor.date.label')}>
      <ChipGroup>
        {presets.map(({ title, date }) => (
          <Chip
            key={title}
            role='radio'
            title={title}
            aria-checked={date === cookedOn}
            isSelected={date === cookedOn}
            onPress={() => setDate(date)}
          />
        ))}
        <Chip
          icon='calendar'
          title={dateText}
          label={t('editor.date.chooseLabel', { date: dateText })}
          isSelected={presets.every(({ date }) => date !== cookedOn)}
          onPress={openPicker}
        />
        {photoDate && (
          <Chip
            icon='image-outline'
            title={t('editor.date.fromPhoto', { date: formatDate(photoDate, 'medium') })}
            onPress={() => setDate(photoDate)}
          />
        )}
      </ChipGroup>
      {isPickerOpen && <DatePicker calendarDate={cookedOn} onSelect={setDate} onClose={() => setIsPickerOpen(false)} />}
    </Field>
  )
})
