import { View } from 'react-native'

import { AppText } from '../components/core/AppText'
import { Icon } from '../components/core/Icon'
import { Touchable } from '../components/core/Touchable'
import { useTranslator } from '../context/AppContext'
import { useTabBarLayout } from '../hooks/useTabBarLayout'
import { createStylesHook } from '../hooks/useTheme'
import { ROUTES } from '../routes'
import { RADIUS, SPACING, TAB_BAR_HEIGHT } from '../style/tokens'

const TABS = {
  [ROUTES.journal]: { icon: 'notebook-outline', labelKey: 'common.tabs.journal' },
  [ROUTES.search]: { icon: 'magnify', labelKey: 'common.tabs.search' },
  [ROUTES.calendar]: { icon: 'calendar-heart', labelKey: 'common.tabs.calendar' },
  [ROUTES.settings]: { icon: 'cog-outline', labelKey: 'common.tabs.settings' },
}
const ADD_BUTTON_SIZE = 56
const ADD_BUTTON_OVERHANG = 22

function Tab({ route, isSelected, navigation }) {
  const styles = useStyles()
  const { t } = useTranslator()
  const { icon, labelKey } = TABS[route.name]

  function selectTab() {
    // A list scrolls to its top when the selected tab emits this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
    if (!isSelected) navigation.navigate(route.name)
  }

  return (
    <Touchable
      role='tab'
      label={t(labelKey)}
      aria-selected={isSelected}
      onPress={selectTab}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon name={icon} color={isSelected ? 'primary' : 'textMuted'} />
      <AppText
        variant='small'
        color={isSelected ? 'text' : 'textMuted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.tabLabel}
      >
        {t(labelKey)}
      </AppText>
    </Touchable>
  )
}

export function TabBar({ state, navigation }) {
  const styles = useStyles()
  const { t } = useTranslator()
  const { bottom } = useTabBarLayout()
  const tabs = state.routes.map((route, index) => (
    <Tab key={route.key} route={route} isSelected={index === state.index} navigation={navigation} />
  ))

  return (
    <View style={[styles.container, { bottom }]}>
      <View role='tablist' style={styles.bar}>
        {tabs.slice(0, 2)}
        <View style={styles.buttonGap} />
        {tabs.slice(2)}
      </View>
      <View style={styles.addButtonRing}>
        <Touchable
          label={t('dish.new')}
          onPress={() => navigation.navigate(ROUTES.dishEditor)}
          style={styles.addButton}
        >
          <Icon name='plus' size={30} color='onScrim' />
        </Touchable>
      </View>
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  // The container includes the overhang, because Android ignores touches outside a parent's bounds.
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    paddingTop: ADD_BUTTON_OVERHANG,
    pointerEvents: 'box-none',
  },
  bar: {
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: 6,
    borderRadius: RADIUS.surface,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 3px 12px rgba(0, 0, 0, 0.25)',
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: SPACING.sm },
  selectedTab: { backgroundColor: colors.surface },
  tabLabel: { fontSize: 11 },
  buttonGap: { flex: 0.8 },
  addButtonRing: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
  addButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}))
