import { Image } from 'expo-image'
import { StyleSheet } from 'react-native'

import { Thumbnail } from '../dish/Thumbnail'

/** Fills its parent with the thumbnail of `media`, and with `file`, a result of `useMediaFile`, once that is ready. */
export function Photo({ media, file, isZoomable }) {
  return (
    <Thumbnail media={media} style={styles.thumbnail}>
      {file.status === 'ready' && (
        <Image
          testID='full-photo'
          accessibilityLabel=''
          source={{ uri: file.uri }}
          allowDownscaling={!isZoomable}
          cachePolicy='memory'
          onError={file.markUnreadable}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Thumbnail>
  )
}

const styles = StyleSheet.create({
  thumbnail: { flex: 1, borderRadius: 0 },
})
