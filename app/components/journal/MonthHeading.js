import { observer } from 'mobx-react-lite'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStores, useTranslator } from '../../context/AppContext'
import { SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'

export const MonthHeading = observer(function MonthHeading({ month }) {
  const { journalStore } = useStores()
  const { t, formatDate } = useTranslator()
  const { filter } = journalStore
  const countQuery = useMemo(() => journalStore.createMonthCountQuery(filter, month), [journalStore, filter, month])

  return (
    <View style={styles.row}>
      <AppText role='heading' variant='heading' style={styles.month}>
        {formatDate(month, 'yearMonth')}
      </AppText>
      {countQuery.value > 0 && (
        <AppText variant='caption' color='textMuted'>
          {t('dish.count', { count: countQuery.value })}
        </AppText>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  month: { flex: 1 },
})
