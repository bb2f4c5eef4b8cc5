import { StyleSheet, View } from 'react-native'

import { useServices, useTranslator } from '../../context/AppContext'
import { SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'

export function AppVersion() {
  const { appVersion } = useServices()
  const { t } = useTranslator()
  const appName = t('common.appName')
  const accentLength = Math.floor(appName.length / 2)
  return (
    <View style={styles.container}>
      <AppText variant='display' color='textMuted'>
        <AppText variant='display' color='star'>
          {appName.slice(0, accentLength)}
        </AppText>
        {appName.slice(accentLength)}
      </AppText>
      <AppText variant='caption' color='textMuted'>
        {t('settings.version', { version: appVersion })}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', marginTop: SPACING.xxl },
})
