import { observer } from 'mobx-react-lite'
import { ScrollView, View } from 'react-native'

import { useStores, useTranslator } from '../../context/AppContext'
import { hasUnsavedChanges } from '../../domain/draft'
import { createStylesHook } from '../../hooks/useTheme'
import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Field } from '../core/Field'
import { Touchable } from '../core/Touchable'
import { Thumbnail } from '../dish/Thumbnail'
import { FormTextBox } from './FormTextBox'
import { useErrorMessage } from './useErrorMessage'

function SuggestionCard({ dish, onPress }) {
  const styles = useStyles()
  const { t, formatDate } = useTranslator()
  const date = formatDate(dish.cookedOn, 'medium')
  return (
    <Touchable
      label={t('editor.name.suggestionLabel', { name: dish.name, date })}
      onPress={onPress}
      style={styles.card}
    >
      <Thumbnail media={dish.cover} iconSize={22} style={styles.thumbnail} />
      <View style={styles.cardText}>
        <AppText variant='label' isBold numberOfLines={1}>
          {dish.name}
        </AppText>
        <AppText variant='caption' color='textMuted' numberOfLines={1}>
          {date}
        </AppText>
      </View>
    </Touchable>
  )
}

const SuggestionRow = observer(function SuggestionRow({ session }) {
  const styles = useStyles()
  const { toastStore } = useStores()
  const { t } = useTranslator()
  const { dishes } = session.nameSuggestions
  if (dishes.length === 0) return null
  return (
    <Field label={t('editor.name.suggestions')}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps='handled'
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.rowContent}
      >
        {dishes.map(dish => (
          <SuggestionCard
            key={dish.id}
            dish={dish}
            onPress={() => toastStore.reportFailure(session.applySuggestion(dish.id))}
          />
        ))}
      </ScrollView>
    </Field>
  )
})

export const NameField = observer(function NameField({ session }) {
  const styles = useStyles()
  const { t } = useTranslator()
  const { form, initialDraft } = session
  const error = useErrorMessage(form.nameError)
  const wasOpenedBlank = initialDraft.values.name === '' && !hasUnsavedChanges(initialDraft)
  return (
    <View style={styles.container}>
      <Field label={t('editor.name.label')} error={error}>
        <FormTextBox
          key={form.replacementCounts.name}
          form={form}
          field='name'
          variant='heading'
          label={t('editor.name.label')}
          placeholder={t('editor.name.placeholder')}
          hasError={Boolean(error)}
          autoFocus={wasOpenedBlank && form.sourceDish === null}
          autoComplete='off'
          enterKeyHint='done'
          onChangeText={text => session.setName(text)}
        />
      </Field>
      <SuggestionRow session={session} />
    </View>
  )
})

const useStyles = createStylesHook(colors => ({
  container: { gap: SPACING.md },
  row: { marginHorizontal: -SPACING.lg },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  card: {
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.surface,
    backgroundColor: colors.surface,
  },
  thumbnail: { width: 44, height: 44, borderRadius: SPACING.sm },
  cardText: { flexShrink: 1 },
}))
