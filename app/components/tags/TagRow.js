import { View } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { createStylesHook } from '../../hooks/useTheme'
import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { IconButton } from '../core/IconButton'
import { Touchable } from '../core/Touchable'

export function TagRow({ tag, onOpen, onRename, onDelete }) {
  const styles = useStyles()
  const { t } = useTranslator()
  const countText = t('dish.count', { count: tag.dishCount })
  return (
    <View style={styles.row}>
      <Touchable label={`${tag.name}, ${countText}`} onPress={onOpen} style={styles.summary}>
        <AppText>#{tag.name}</AppText>
        <AppText variant='caption' color='textMuted'>
          {countText}
        </AppText>
      </Touchable>
      <IconButton
        icon='pencil-outline'
        size={22}
        color='textMuted'
        label={t('tags.renameLabel', { name: tag.name })}
        onPress={onRename}
      />
      <IconButton
        icon='trash-can-outline'
        size={22}
        color='textMuted'
        label={t('tags.deleteLabel', { name: tag.name })}
        onPress={onDelete}
      />
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.surface,
    backgroundColor: colors.surface,
  },
  summary: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
}))
