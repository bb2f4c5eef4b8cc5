import { useTranslator } from '../../context/AppContext'
import { Button } from './Button'
import { RadioOption } from './RadioOption'
import { Sheet } from './Sheet'

/**
 * Picks one option and closes. The children are shown above the options.
 * @param {{ options: { value: unknown, title: string, trailing?: import('react').ReactNode }[] }} props
 */
export function ChoiceSheet({ title, options, selectedValue, onSelect, onClose, children }) {
  const { t } = useTranslator()

  function selectValue(value) {
    onClose()
    onSelect(value)
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      {options.map(({ value, ...option }) => (
        <RadioOption key={value} {...option} isSelected={value === selectedValue} onPress={() => selectValue(value)} />
      ))}
      <Button variant='plain' title={t('common.cancel')} onPress={onClose} />
    </Sheet>
  )
}
