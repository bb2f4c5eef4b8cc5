import { useNavigation } from '@react-navigation/native'
import { isSameYear } from 'date-fns/isSameYear'
import { observer } from 'mobx-react-lite'

import { useServices, useStores, useTranslator } from '../../context/AppContext'
import { ROUTES } from '../../routes'
import { ListRow } from '../core/ListGroup'

export const BackupSettingsRow = observer(function BackupSettingsRow() {
  const navigation = useNavigation()
  const { lastBackupAt } = useStores().backupStore
  const { clock } = useServices()
  const { t, formatTimestamp } = useTranslator()

  function formatLastBackup() {
    if (lastBackupAt === undefined) return null
    if (lastBackupAt === null) return t('backup.none')
    return formatTimestamp(lastBackupAt, isSameYear(lastBackupAt, clock.now()) ? 'monthDay' : 'medium')
  }

  return (
    <ListRow
      icon='archive-outline'
      title={t('backup.title')}
      value={formatLastBackup()}
      onPress={() => navigation.navigate(ROUTES.backup)}
    />
  )
})
