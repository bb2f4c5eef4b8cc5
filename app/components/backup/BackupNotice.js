import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStores, useTranslator } from '../../context/AppContext'
import { ROUTES } from '../../routes'
import { MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Icon } from '../core/Icon'
import { IconButton } from '../core/IconButton'
import { Touchable } from '../core/Touchable'

export const BackupNotice = observer(function BackupNotice() {
  const navigation = useNavigation()
  const { backupStore, toastStore } = useStores()
  const { t } = useTranslator()
  if (!backupStore.isNoticeVisible) return null

  return (
    <View style={styles.row}>
      <Touchable
        label={`${t('backup.notice')} ${t('backup.noticeAction')}`}
        onPress={() => navigation.navigate(ROUTES.backup)}
        style={styles.link}
      >
        <Icon name='archive-outline' size={18} />
        <AppText variant='caption' color='textMuted' style={styles.text}>
          {t('backup.notice')}{' '}
          <AppText variant='caption' color='primary' isBold>
            {t('backup.noticeAction')}
          </AppText>
        </AppText>
      </Touchable>
      <IconButton
        icon='close'
        size={18}
        color='textMuted'
        label={t('common.dismiss')}
        onPress={() => toastStore.reportFailure(backupStore.dismissNotice())}
        style={styles.dismiss}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  dismiss: { marginRight: -SPACING.md },
})
