import { observer } from 'mobx-react-lite'
import { useState } from 'react'

import { useStores, useTranslator } from '../../context/AppContext'
import { addCalendarDays } from '../../domain/calendarDate'
import { Chip, ChipGroup } from '../core/Chip'
import { Field } from '../core/Field'
import { DatePickerSheet } from './DatePickerSheet'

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
          onPress={() => setIsPickerOpen(true)}
        />
        {photoDate && (
          <Chip
            icon='image-outline'
            title={t('editor.date.fromPhoto', { date: formatDate(photoDate, 'medium') })}
            onPress={() => setDate(photoDate)}
          />
        )}
      </ChipGroup>
      {isPickerOpen && (
        <DatePickerSheet
          selectedDate={cookedOn}
          today={dateStore.today}
          onSelect={setDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  )
})
