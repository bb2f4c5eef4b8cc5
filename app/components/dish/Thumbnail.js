import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'

import { useMediaFile } from '../../hooks/useMediaFile'
import { createStylesHook } from '../../hooks/useTheme'
import { RADIUS } from '../../style/tokens'
import { Icon } from '../core/Icon'

function Placeholder({ icon, iconSize }) {
  return (
    <View testID='thumbnail-placeholder'>
      <Icon name={icon} size={iconSize} color='accent' />
    </View>
  )
}

function ThumbnailImage({ media, iconSize }) {
  const { status, uri, markUnreadable } = useMediaFile(media, 'thumbnail')
  if (status === 'loading') return null
  if (status !== 'ready') return <Placeholder icon='image-off-outline' iconSize={iconSize} />
  return (
    <Image
      testID='thumbnail-image'
      accessibilityLabel=''
      source={{ uri }}
      recyclingKey={media.id}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy='memory'
      onError={markUnreadable}
      style={StyleSheet.absoluteFill}
    />
  )
}

/** The thumbnail of `media` (`{ id, kind }` or `null`), or a placeholder. `style` sets its size; children overlay it. */
export function Thumbnail({ media, iconSize = 36, style, children }) {
  return (
    <View style={[useStyles().tile, style]}>
      {media ? <ThumbnailImage media={media} iconSize={iconSize} /> : <Placeholder icon='rice' iconSize={iconSize} />}
      {children}
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.surface,
    overflow: 'hidden',
    backgroundColor: colors.primaryContainer,
  },
}))
