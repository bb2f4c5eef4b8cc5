import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useServices, useTranslator } from '../../context/AppContext'
import { useMediaFile } from '../../hooks/useMediaFile'
import { createStylesHook } from '../../hooks/useTheme'
import { RADIUS, SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { Touchable } from '../core/Touchable'
import { Thumbnail } from '../dish/Thumbnail'
import { InlineVideo } from './InlineVideo'
import { MediaFileStatus } from './MediaFileStatus'
import { PageCounter } from './PageCounter'
import { Photo } from './Photo'

/** The number of pages on each side of the current one that load their files. */
const PRELOAD_DISTANCE = 1

function PhotoPage({ media, labelValues, onPress }) {
  const { t } = useTranslator()
  const file = useMediaFile(media, 'full')
  return (
    <>
      <Touchable
        label={t('media.photo', labelValues)}
        accessibilityHint={t('media.openHint')}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      >
        <Photo media={media} file={file} />
      </Touchable>
      <MediaFileStatus kind='photo' file={file} />
    </>
  )
}

function VideoPage({ media, labelValues, isStarted, onStart, ...videoProps }) {
  const styles = useStyles()
  const { t } = useTranslator()
  const file = useMediaFile(media, 'full')
  const isReady = file.status === 'ready'
  if (isReady && isStarted) return <InlineVideo uri={file.uri} onError={file.markUnreadable} {...videoProps} />

  return (
    <Thumbnail media={media} style={styles.poster}>
      {isReady && (
        <Touchable
          label={t('media.playVideo', labelValues)}
          onPress={onStart}
          style={[StyleSheet.absoluteFill, styles.playTarget]}
        >
          <View style={styles.playButton}>
            <Icon name='play' size={40} color='onScrim' />
          </View>
        </Touchable>
      )}
      <MediaFileStatus kind='video' file={file} />
    </Thumbnail>
  )
}

/** A square pager over `mediaItems`. `onOpenPhoto` receives a media id; `isOnScreen` and `topInset` go to `InlineVideo`. */
export function MediaCarousel({ mediaItems, isOnScreen, topInset, onOpenPhoto }) {
  const styles = useStyles()
  const { Pager } = useServices()
  const [pageIndex, setPageIndex] = useState(0)
  const [isVideoStarted, setIsVideoStarted] = useState(false)

  function selectPage({ nativeEvent: { position } }) {
    if (position === pageIndex) return
    setPageIndex(position)
    setIsVideoStarted(false)
  }

  function renderPage(media, index) {
    const labelValues = { position: index + 1, total: mediaItems.length }
    return media.kind === 'photo' ? (
      <PhotoPage media={media} labelValues={labelValues} onPress={() => onOpenPhoto(media.id)} />
    ) : (
      <VideoPage
        media={media}
        labelValues={labelValues}
        isStarted={isVideoStarted && index === pageIndex}
        onStart={() => setIsVideoStarted(true)}
        isOnScreen={isOnScreen}
        topInset={topInset}
      />
    )
  }

  return (
    <View style={styles.carousel}>
      <Pager
        testID='media-pager'
        scrollEnabled={mediaItems.length > 1}
        onPageSelected={selectPage}
        style={styles.pager}
      >
        {mediaItems.map((media, index) => (
          <View key={media.id} collapsable={false}>
            {Math.abs(index - pageIndex) <= PRELOAD_DISTANCE && renderPage(media, index)}
          </View>
        ))}
      </Pager>
      {mediaItems.length > 1 && !isVideoStarted && (
        <PageCounter pageIndex={pageIndex} pageCount={mediaItems.length} style={styles.counter} />
      )}
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  carousel: { width: '100%', aspectRatio: 1, backgroundColor: colors.primaryContainer },
  pager: { flex: 1 },
  poster: { flex: 1, borderRadius: 0 },
  playTarget: { alignItems: 'center', justifyContent: 'center' },
  playButton: { padding: SPACING.md, borderRadius: RADIUS.pill, backgroundColor: colors.scrim },
  counter: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
}))
