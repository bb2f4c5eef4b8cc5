import { en, ja, registerTranslation } from 'react-native-paper-dates'

// Importing the pickers from this module ensures that their translations are registered.
registerTranslation('en', en)
registerTranslation('ja', ja)

export { DatePickerModal, TimePickerModal } from 'react-native-paper-dates'
