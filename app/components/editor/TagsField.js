import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { foldSearchText } from '../../domain/search'
import { createExcerpt } from '../../domain/searchExcerpt'
import { createSpellingPattern } from '../../domain/spellings'
import { normalizeTagName } from '../../domain/tag'
import { SPACING } from '../../style/tokens'
import { containsJapanese } from '../../style/typography'
import { AppText } from '../core/AppText'
import { Chip, ChipGroup } from '../core/Chip'
import { Field } from '../core/Field'
import { FormTextBox } from './FormTextBox'
import { useErrorMessage } from './useErrorMessage'

/** Returns the tag `name`, which contains `tagText`, as nested text with the match in bold. */
function renderMatchedName(name, tagText) {
  const term = foldSearchText(normalizeTagName(tagText))
  if (term === '') return name
  return createExcerpt(name, createSpellingPattern([term])).map(({ text, isMatch }, index) => (
    <AppText key={index} variant='label' isBold={isMatch} isJapanese={containsJapanese(name)}>
      {text}
    </AppText>
  ))
}

const TagSuggestions = observer(function TagSuggestions({ form }) {
  const { t } = useTranslator()
  const { suggestedTags, newTagName } = form
  if (suggestedTags.length === 0 && newTagName === null) return null
  return (
    <ChipGroup style={styles.suggestions}>
      {suggestedTags.map(({ id, name }) => (
        <Chip
          key={id}
          title={renderMatchedName(name, form.values.tagText)}
          label={t('editor.tags.addLabel', { name })}
          onPress={() => form.addTag(name)}
        />
      ))}
      {newTagName !== null && (
        <Chip icon='plus' title={t('editor.tags.create', { name: newTagName })} onPress={() => form.addTag()} />
      )}
    </ChipGroup>
  )
})

export const TagsField = observer(function TagsField({ form }) {
  const { t } = useTranslator()
  const error = useErrorMessage(form.tagError)
  const chips = form.values.tagNames.map(name => (
    <Chip
      key={name}
      isSelected
      title={name}
      trailingIcon='close'
      label={t('editor.tags.removeLabel', { name })}
      onPress={() => form.removeTag(name)}
    />
  ))
  return (
    <>
      <Field label={t('editor.tags.label')} error={error}>
        <FormTextBox
          form={form}
          field='tagText'
          label={t('editor.tags.add')}
          placeholder={t('editor.tags.add')}
          hasError={Boolean(error)}
          leading={chips}
          autoComplete='off'
          enterKeyHint='enter'
          submitBehavior='submit'
          blurOnSubmit={false}
          onSubmitEditing={() => form.addTag()}
          style={styles.box}
          inputStyle={styles.input}
        />
      </Field>
      {error === '' && <TagSuggestions form={form} />}
    </>
  )
})

const styles = StyleSheet.create({
  box: { flexWrap: 'wrap' },
  input: { minWidth: 90 },
  suggestions: { marginTop: SPACING.xs },
})
