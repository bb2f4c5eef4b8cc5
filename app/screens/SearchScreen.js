import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { Screen } from '../components/core/Screen'
import { SearchBox } from '../components/search/SearchBox'
import { SearchResults } from '../components/search/SearchResults'
import { MostUsedTags, TagCompletions } from '../components/search/TagSuggestions'
import { useStores, useTranslator } from '../context/AppContext'
import { useKeyboardHeight } from '../hooks/useKeyboardHeight'
import { useTabBarLayout } from '../hooks/useTabBarLayout'

export const SearchScreen = observer(function SearchScreen() {
  const { criteria, inputRevision } = useStores().searchStore
  const { t } = useTranslator()
  // The content already ends above the tab bar, which the keyboard covers.
  const keyboardOverlap = Math.max(useKeyboardHeight() - useTabBarLayout().clearance, 0)

  return (
    <Screen title={t('common.tabs.search')}>
      <SearchBox key={inputRevision} />
      {criteria && <TagCompletions />}
      <View style={[styles.content, { paddingBottom: keyboardOverlap }]}>
        {criteria ? <SearchResults /> : <MostUsedTags />}
      </View>
    </Screen>
  )
})

const styles = StyleSheet.create({
  content: { flex: 1 },
})
