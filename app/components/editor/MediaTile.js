import { observer } from 'mobx-react-lite'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { createStylesHook, useTheme } from '../../hooks/useTheme'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Icon } from '../core/Icon'
import { ProgressBar } from '../core/ProgressBar'
import { Spinner } from '../core/Spinner'
import { Touchable } from '../core/Touchable'
import { Thumbnail } from '../dish/Thumbnail'

const MAX_TILE_FONT_SCALE = 1.3

/** Returns the name of the item at `index`, such as "Photo 2". */
export function getMediaItemName(t, item, index) {
  return t(item.kind === 'video' ? 'editor.media.video' : 'editor.media.photo', { number: index + 1 })
}

function formatDuration(durationSec) {
  const totalSeconds = Math.max(1, Math.round(durationSec))
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`
}

function Badge({ icon, text }) {
  return (
    <View style={useStyles().badge}>
      {icon && <Icon name={icon} size={13} color='onScrim' />}
      <AppText variant='small' color='onScrim' maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
        {text}
      </AppText>
    </View>
  )
}

const ImportProgress = observer(function ImportProgress({ mediaList, item, label }) {
  const styles = useStyles()
  return (
    <View style={[styles.content, styles.progress]}>
      {item.kind === 'video' ? (
        <>
          <Icon name='video-outline' size={28} />
          <ProgressBar label={label} fraction={mediaList.progressById.get(item.id) ?? 0} />
        </>
      ) : (
        <Spinner label={label} />
      )}
    </View>
  )
})

export function MediaTile({ mediaList, item, index, onPress }) {
  const styles = useStyles()
  const { t } = useTranslator()
  const name = getMediaItemName(t, item, index)
  const coverText = index === 0 ? t('editor.media.cover') : null
  const durationText = item.durationSec ? formatDuration(item.durationSec) : null
  return (
    <View>
      <Touchable
        label={[name, coverText, durationText].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.tile}
      >
        {!item.asset && (
          <Thumbnail media={item} style={styles.content}>
            <View style={styles.badges}>
              {coverText && <Badge text={coverText} />}
              {item.kind === 'video' && <Badge icon='play' text={durationText} />}
            </View>
          </Thumbnail>
        )}
      </Touchable>
      {item.asset && (
        <ImportProgress mediaList={mediaList} item={item} label={t('editor.media.preparing', { item: name })} />
      )}
      <Touchable
        label={t('editor.media.removeLabel', { item: name })}
        onPress={() => mediaList.removeItem(item)}
        style={styles.removeTarget}
      >
        <View style={styles.removeCircle}>
          <Icon name='close' size={17} color='text' />
        </View>
      </Touchable>
    </View>
  )
}

export const AddMediaTile = observer(function AddMediaTile({ mediaList, onPress }) {
  const styles = useStyles()
  const { colors } = useTheme()
  const { t } = useTranslator()
  const { isPicking } = mediaList
  return (
    <Touchable label={t('editor.media.addLabel')} isDisabled={isPicking} onPress={onPress} style={styles.tile}>
      {isPicking ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <Icon name='camera-plus-outline' size={30} />
      )}
      <AppText variant='caption' color='textMuted' maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} style={styles.caption}>
        {t('editor.media.add')}
      </AppText>
    </Touchable>
  )
})

const useStyles = createStylesHook(colors => ({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.surface,
    backgroundColor: colors.surface,
  },
  caption: { textAlign: 'center' },
  content: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  progress: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.lg },
  badges: {
    position: 'absolute',
    left: 6,
    right: 6,
    bottom: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.scrim,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeCircle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
}))
