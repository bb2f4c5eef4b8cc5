import { useEventListener } from 'expo'
import { useVideoPlayer, VideoView } from 'expo-video'
import { useEffect, useLayoutEffect } from 'react'
import { StyleSheet, View } from 'react-native'

import { COLORS } from '../../style/tokens'

const FULLSCREEN_OPTIONS = { enable: true }

/**
 * Plays `uri` from the moment it mounts, and pauses when `isOnScreen` turns false. expo-video itself pauses when the app
 * enters the background. `topInset` keeps the native controls clear of whatever overlays the top edge.
 */
export function InlineVideo({ uri, isOnScreen, topInset, onError }) {
  const player = useVideoPlayer(uri)
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError()
  })
  useEffect(() => {
    player.play()
  }, [player])
  // On unmount, a layout effect's clean-up runs before useVideoPlayer releases the player.
  useLayoutEffect(() => {
    if (isOnScreen) return () => player.pause()
  }, [player, isOnScreen])

  return (
    <View style={[styles.background, { paddingTop: topInset }]}>
      <VideoView
        testID='inline-video'
        player={player}
        nativeControls
        fullscreenOptions={FULLSCREEN_OPTIONS}
        contentFit='contain'
        // Android's default SurfaceView ignores the clipping and transitions of its parents.
        surfaceType='textureView'
        style={styles.video}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: COLORS.dark.background },
  video: { width: '100%', height: '100%' },
})
