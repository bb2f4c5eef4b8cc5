import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Button } from '../core/Button'
import { HeaderBar } from '../core/Screen'

/** Save is disabled without `onSave`. */
export function EditorHeader({ isNewDish, isSaving, onSave }) {
  const navigation = useNavigation()
  const { t } = useTranslator()
  return (
    <HeaderBar>
      <Button
        isCompact
        variant='plain'
        title={t('common.cancel')}
        // The second tap of a double tap arrives after this screen has lost focus.
        onPress={() => navigation.isFocused() && navigation.goBack()}
        style={styles.cancel}
      />
      <AppText
        role='heading'
        variant='title'
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {t(isNewDish ? 'dish.new' : 'editor.editTitle')}
      </AppText>
      <Button isCompact title={t('common.save')} isLoading={isSaving} isDisabled={!onSave} onPress={onSave} />
    </HeaderBar>
  )
}

const styles = StyleSheet.create({
  cancel: { marginLeft: -SPACING.lg, marginRight: -SPACING.sm },
  title: { flex: 1, textAlign: 'center' },
})
