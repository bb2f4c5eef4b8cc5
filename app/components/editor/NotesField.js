import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { View } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { createStylesHook } from '../../hooks/useTheme'
import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Button } from '../core/Button'
import { Field } from '../core/Field'
import { NotesText } from '../dish/NotesText'
import { FormTextBox } from './FormTextBox'
import { useErrorMessage } from './useErrorMessage'

const COLLAPSED_LINE_COUNT = 15
// Text of this length takes more than `COLLAPSED_LINE_COUNT` lines on any phone.
const COLLAPSIBLE_TEXT_LENGTH = 900

const SourceNotes = observer(function SourceNotes({ form }) {
  const styles = useStyles()
  const { t, formatDate } = useTranslator()
  const [isExpanded, setIsExpanded] = useState(false)
  const { cookedOn, notes } = form.sourceDish
  const isLong = notes.length > COLLAPSIBLE_TEXT_LENGTH || notes.split('\n').length > COLLAPSED_LINE_COUNT
  const isCollapsed = isLong && !isExpanded
  const isCopied = form.containsSourceNotes
  return (
    <View style={styles.sourceNotes}>
      <AppText variant='caption' color='primary' isBold>
        {t('editor.notes.previous', { date: formatDate(cookedOn, 'medium') })}
      </AppText>
      {/* Android ignores numberOfLines on selectable text. */}
      {isCollapsed ? <AppText numberOfLines={COLLAPSED_LINE_COUNT}>{notes}</AppText> : <NotesText notes={notes} />}
      <View style={styles.actions}>
        <Button
          isCompact
          variant='link'
          icon={isCopied ? 'check' : 'content-copy'}
          title={t(isCopied ? 'editor.notes.copied' : 'editor.notes.copy')}
          isDisabled={isCopied}
          onPress={() => form.copySourceNotes()}
        />
        {isCollapsed && (
          <Button isCompact variant='link' title={t('editor.notes.showAll')} onPress={() => setIsExpanded(true)} />
        )}
      </View>
    </View>
  )
})

export const NotesField = observer(function NotesField({ form }) {
  const styles = useStyles()
  const { t } = useTranslator()
  const error = useErrorMessage(form.notesError)
  return (
    <Field label={t('editor.notes.label')} error={error}>
      {form.sourceDish?.notes ? <SourceNotes form={form} /> : null}
      <FormTextBox
        key={form.replacementCounts.notes}
        form={form}
        field='notes'
        label={t('editor.notes.label')}
        placeholder={t('editor.notes.placeholder')}
        hasError={Boolean(error)}
        multiline
        scrollEnabled={false}
        inputStyle={styles.input}
      />
    </Field>
  )
})

const useStyles = createStylesHook(colors => ({
  sourceNotes: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderRadius: RADIUS.surface,
    backgroundColor: colors.primaryContainer,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginHorizontal: -SPACING.lg },
  input: { minHeight: 88 },
}))
