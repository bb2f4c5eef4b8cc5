import { observer } from 'mobx-react-lite'

import { AccountSettingsRow } from '../components/account/AccountSettingsRow'
import { BackupSettingsRow } from '../components/backup/BackupSettingsRow'
import { ListGroup, ListRow } from '../components/core/ListGroup'
import { Screen } from '../components/core/Screen'
import { ScrollContent } from '../components/core/ScrollContent'
import { RemindersSettingsRow } from '../components/reminders/RemindersSettingsRow'
import { AppVersion } from '../components/settings/AppVersion'
import { LanguageRow } from '../components/settings/LanguageRow'
import { useStores, useTranslator } from '../context/AppContext'
import { useTabBarLayout } from '../hooks/useTabBarLayout'
import { ROUTES } from '../routes'

export const SettingsScreen = observer(function SettingsScreen({ navigation }) {
  const { tags } = useStores().tagStore
  const { t, formatNumber } = useTranslator()
  const { clearance } = useTabBarLayout()

  return (
    <Screen title={t('common.tabs.settings')}>
      <ScrollContent paddingBottom={clearance}>
        <ListGroup title={t('settings.journalSection')}>
          <ListRow
            icon='tag-outline'
            title={t('tags.title')}
            value={tags.length > 0 ? formatNumber(tags.length) : null}
            onPress={() => navigation.navigate(ROUTES.tags)}
          />
          <RemindersSettingsRow />
          <LanguageRow />
        </ListGroup>
        <ListGroup title={t('settings.dataSection')}>
          <AccountSettingsRow />
          <BackupSettingsRow />
          <ListRow
            icon='shield-lock-outline'
            title={t('privacy.title')}
            onPress={() => navigation.navigate(ROUTES.privacy)}
          />
        </ListGroup>
        <AppVersion />
      </ScrollContent>
    </Screen>
  )
})
