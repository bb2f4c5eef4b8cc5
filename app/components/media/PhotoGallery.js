import { useRef, useState } from 'react'
import { View } from 'react-native'
import { Portal } from 'react-native-paper'
import { useSharedValue } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'
import { fitContainer, Gallery } from 'react-native-zoom-toolkit'

import { useTranslator } from '../../context/AppContext'
import { useMediaFile } from '../../hooks/useMediaFile'
import { createStylesHook } from '../../hooks/useTheme'
import { RADIUS, SPACING } from '../../style/tokens'
import { IconButton } from '../core/IconButton'
import { MediaFileStatus } from './MediaFileStatus'
import { PageCounter } from './PageCounter'
import { Photo } from './Photo'

const MAX_SCALE = 3
const MOUNTED_PAGE_COUNT = 3
const DISMISS_DISTANCE = 80

function GalleryPage({ photo, label, containerSize, isCurrent }) {
  const file = useMediaFile(photo, 'full')
  // The media schema allows a width or height of 0.
  const aspectRatio = photo.width > 0 && photo.height > 0 ? photo.width / photo.height : 1
  return (
    <View
      accessible
      role='img'
      aria-label={label}
      aria-hidden={!isCurrent}
      style={fitContainer(aspectRatio, containerSize)}
    >
      <Photo media={photo} file={file} isZoomable />
      {isCurrent && (
        // Gallery's gesture layer covers its pages, so the retry button has to render above it.
        <Portal>
          <MediaFileStatus kind='photo' file={file} />
        </Portal>
      )}
    </View>
  )
}

function PageControls({ pageIndex, pageCount, onSelect }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { t } = useTranslator()
  return (
    <View style={[styles.controls, { bottom: insets.bottom + SPACING.lg }]}>
      <IconButton
        icon='chevron-left'
        color='onScrim'
        label={t('media.previous')}
        isDisabled={pageIndex === 0}
        onPress={() => onSelect(pageIndex - 1)}
      />
      <PageCounter pageIndex={pageIndex} pageCount={pageCount} style={styles.counter} />
      <IconButton
        icon='chevron-right'
        color='onScrim'
        label={t('media.next')}
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onSelect(pageIndex + 1)}
      />
    </View>
  )
}

/** Pages through `photos` with pinch and double-tap zoom. Dragging an unzoomed photo vertically calls `onDismiss`. */
export function PhotoGallery({ photos, initialPhotoId, onDismiss }) {
  const styles = useStyles()
  const { t } = useTranslator()
  const galleryRef = useRef(null)
  const isDismissed = useSharedValue(false)
  const initialIndex = Math.max(
    photos.findIndex(photo => photo.id === initialPhotoId),
    0,
  )
  const [pageIndex, setPageIndex] = useState(initialIndex)
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 })

  function selectPage(index) {
    setPageIndex(index)
    galleryRef.current.setIndex(index)
  }

  function dismissAfterPull({ translateY, released }) {
    'worklet'
    // Gallery reports `released` on every frame of the animation that follows the pull.
    if (!released || Math.abs(translateY) < DISMISS_DISTANCE || isDismissed.get()) return
    isDismissed.set(true)
    scheduleOnRN(onDismiss)
  }

  const renderPage = (photo, index) => (
    <GalleryPage
      photo={photo}
      label={t('media.photo', { position: index + 1, total: photos.length })}
      containerSize={containerSize}
      isCurrent={index === pageIndex}
    />
  )

  return (
    <View style={styles.gallery} onLayout={event => setContainerSize(event.nativeEvent.layout)}>
      <Portal.Host>
        <Gallery
          ref={galleryRef}
          data={photos}
          keyExtractor={photo => photo.id}
          renderItem={renderPage}
          initialIndex={initialIndex}
          windowSize={MOUNTED_PAGE_COUNT}
          maxScale={MAX_SCALE}
          gap={SPACING.lg}
          tapOnEdgeToItem={false}
          onIndexChange={setPageIndex}
          onVerticalPull={dismissAfterPull}
        />
      </Portal.Host>
      {photos.length > 1 && <PageControls pageIndex={pageIndex} pageCount={photos.length} onSelect={selectPage} />}
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  gallery: { flex: 1 },
  controls: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.scrim,
  },
  counter: { backgroundColor: 'transparent' },
}))
