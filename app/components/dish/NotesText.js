import { memo } from 'react'
import { View } from 'react-native'

import { splitIntoTextBlocks } from '../../domain/textBlocks'
import { AppText } from '../core/AppText'

/** Selectable notes. Long ones are split, because iOS renders nothing for a text view of several hundred lines. */
export const NotesText = memo(function NotesText({ notes }) {
  return (
    <View>
      {splitIntoTextBlocks(notes).map((block, index) => (
        <AppText key={index} selectable>
          {block}
        </AppText>
      ))}
    </View>
  )
})
