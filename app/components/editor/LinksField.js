import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { formatLinkUrl } from '../../domain/link'
import { createStylesHook } from '../../hooks/useTheme'
import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Field } from '../core/Field'
import { Icon } from '../core/Icon'
import { IconButton } from '../core/IconButton'
import { FormTextBox } from './FormTextBox'
import { useErrorMessage } from './useErrorMessage'

function LinkRow({ url, onRemove }) {
  const styles = useStyles()
  const { t } = useTranslator()
  const urlText = formatLinkUrl(url)
  return (
    <View style={styles.row}>
      <Icon name='link-variant' size={20} />
      <AppText color='primary' numberOfLines={1} style={styles.url}>
        {urlText}
      </AppText>
      <IconButton
        icon='close'
        size={20}
        color='textMuted'
        label={t('editor.links.removeLabel', { url: urlText })}
        onPress={onRemove}
      />
    </View>
  )
}

const AddLinkButton = observer(function AddLinkButton({ form }) {
  const styles = useStyles()
  const { t } = useTranslator()
  if (!form.hasLinkText) return null
  return (
    <IconButton
      icon='plus-circle'
      color='primary'
      label={t('editor.links.confirm')}
      onPress={() => form.addLink()}
      style={styles.addButton}
    />
  )
})

export const LinksField = observer(function LinksField({ form }) {
  const { t } = useTranslator()
  const error = useErrorMessage(form.linkError)
  return (
    <Field label={t('editor.links.label')} error={error}>
      {form.values.linkUrls.map(url => (
        <LinkRow key={url} url={url} onRemove={() => form.removeLink(url)} />
      ))}
      <FormTextBox
        form={form}
        field='linkText'
        label={t('editor.links.add')}
        placeholder={t('editor.links.add')}
        hasError={Boolean(error)}
        leading={<Icon name='link-variant-plus' size={20} />}
        trailing={<AddLinkButton form={form} />}
        inputMode='url'
        autoCapitalize='none'
        autoComplete='off'
        autoCorrect={false}
        enterKeyHint='done'
        onSubmitEditing={() => form.addLink()}
      />
    </Field>
  )
})

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.surface,
    backgroundColor: colors.surface,
  },
  url: { flex: 1, marginLeft: SPACING.sm },
  addButton: { marginRight: -SPACING.md },
}))
