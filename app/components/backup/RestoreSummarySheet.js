import { StyleSheet, View } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { SPACING } from '../../style/tokens'
import { Banner } from '../core/Banner'
import { Button } from '../core/Button'
import { Sheet } from '../core/Sheet'
import { StatisticsRow } from '../core/StatisticsRow'

/** @param {{ summary: import('../../backup/restorePlan').RestoreSummary }} props */
export function RestoreSummarySheet({ summary, onUndelete, onClose }) {
  const { t, formatNumber } = useTranslator()
  const { deletedCount, recoveredFileCount, missingFileCount } = summary
  const optionalCountNames = ['deletedCount', 'removedCount'].filter(name => summary[name] > 0)
  const statistics = ['addedCount', 'updatedCount', 'unchangedCount', ...optionalCountNames].map(name => ({
    value: formatNumber(summary[name]),
    label: t(`backup.summary.${name}`),
  }))

  return (
    <Sheet title={t('backup.restoredTitle')} onClose={onClose}>
      <View style={styles.statistics}>
        <StatisticsRow statistics={statistics} />
      </View>
      {deletedCount > 0 && (
        <Banner
          icon='delete-restore'
          message={t('backup.deletedSkipped', { count: deletedCount })}
          action={{ title: t('backup.undelete', { count: deletedCount }), onPress: onUndelete }}
        />
      )}
      {recoveredFileCount > 0 && (
        <Banner icon='image-check-outline' message={t('backup.filesRecovered', { count: recoveredFileCount })} />
      )}
      {missingFileCount > 0 && (
        <Banner icon='image-off-outline' message={t('backup.filesMissing', { count: missingFileCount })} />
      )}
      <Button title={t('common.done')} onPress={onClose} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  statistics: { marginBottom: SPACING.md },
})
