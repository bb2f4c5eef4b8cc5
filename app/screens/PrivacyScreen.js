import { View } from 'react-native'

import { AppText } from '../components/core/AppText'
import { Icon } from '../components/core/Icon'
import { Screen } from '../components/core/Screen'
import { ScrollContent } from '../components/core/ScrollContent'
import { useTranslator } from '../context/AppContext'
import { createStylesHook } from '../hooks/useTheme'
import { RADIUS, SPACING } from '../style/tokens'

const SECTION_ICONS = {
  audience: 'shield-lock-outline',
  device: 'cellphone',
  cloud: 'cloud-outline',
  backups: 'archive-outline',
  deletion: 'trash-can-outline',
}

export function PrivacyScreen() {
  const styles = useStyles()
  const { t } = useTranslator()
  return (
    <Screen title={t('privacy.title')} hasBackButton>
      {/* The page has no control, so it takes focus itself for scrolling with a keyboard. */}
      <ScrollContent tabIndex={0}>
        {Object.entries(SECTION_ICONS).map(([section, icon]) => (
          <View key={section} style={styles.card}>
            <View style={styles.heading}>
              <Icon name={icon} size={24} color='accent' />
              <AppText role='heading' variant='heading' style={styles.title}>
                {t(`privacy.${section}.title`)}
              </AppText>
            </View>
            <AppText>{t(`privacy.${section}.body`)}</AppText>
          </View>
        ))}
      </ScrollContent>
    </Screen>
  )
}

const useStyles = createStylesHook(colors => ({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.surface, backgroundColor: colors.surface },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
}))
