import { observer } from 'mobx-react-lite'
import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStores, useTranslator } from '../../context/AppContext'
import { MAX_QUERY_LENGTH } from '../../domain/searchQuery'
import { SPACING } from '../../style/tokens'
import { ErrorText } from '../core/Field'
import { Icon } from '../core/Icon'
import { IconButton } from '../core/IconButton'
import { TextBox } from '../core/TextField'

/** The input is uncontrolled, so give this the store's `inputRevision` as its key. */
export const SearchBox = observer(function SearchBox() {
  const { searchStore } = useStores()
  const { t } = useTranslator()
  const inputRef = useRef(null)
  const [initialText] = useState(() => searchStore.inputText)

  function clearInput() {
    inputRef.current.clear()
    inputRef.current.focus()
    searchStore.setInputText('')
    searchStore.submitQuery()
  }

  return (
    <View style={styles.container}>
      <TextBox
        ref={inputRef}
        role='searchbox'
        label={t('search.inputLabel')}
        placeholder={t('search.placeholder')}
        defaultValue={initialText}
        hasError={searchStore.isQueryTooLong}
        autoCapitalize='none'
        returnKeyType='search'
        onChangeText={searchStore.setInputText}
        onSubmitEditing={() => searchStore.submitQuery()}
        leading={<Icon name='magnify' />}
        trailing={
          searchStore.hasInputText && (
            <IconButton
              icon='close-circle'
              size={20}
              color='textMuted'
              label={t('search.clearInput')}
              onPress={clearInput}
              style={styles.clearButton}
            />
          )
        }
      />
      {searchStore.isQueryTooLong && <ErrorText>{t('search.tooLong', { count: MAX_QUERY_LENGTH })}</ErrorText>}
    </View>
  )
})

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.sm },
  clearButton: { marginRight: -SPACING.sm },
})
