import { useIsFocused } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useEffect, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '../components/core/IconButton'
import { LightStatusBar } from '../components/media/LightStatusBar'
import { PhotoGallery } from '../components/media/PhotoGallery'
import { useStores, useTranslator } from '../context/AppContext'
import { COLORS, RADIUS, SPACING } from '../style/tokens'

export const MediaViewerScreen = observer(function MediaViewerScreen({ navigation, route }) {
  const { dishId, mediaId } = route.params
  const { dishStore } = useStores()
  const { t } = useTranslator()
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const query = useMemo(() => dishStore.createDishQuery(dishId), [dishStore, dishId])
  const photos = query.value?.media.filter(media => media.kind === 'photo') ?? []
  const closeViewer = () => navigation.goBack()

  // If a pull removes the dish or its photos, the detail screen underneath shows the result.
  const shouldClose = isFocused && query.status !== 'loading' && photos.length === 0
  useEffect(() => {
    if (shouldClose) navigation.goBack()
  }, [navigation, shouldClose])

  return (
    <View onAccessibilityEscape={closeViewer} style={styles.screen}>
      <LightStatusBar />
      {photos.length > 0 && (
        <PhotoGallery
          key={photos.map(photo => photo.id).join()}
          photos={photos}
          initialPhotoId={mediaId}
          onDismiss={closeViewer}
        />
      )}
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
      <IconButton
        icon='close'
        color='onScrim'
        label={t('common.close')}
        onPress={closeViewer}
        style={[styles.closeButton, { top: insets.top + SPACING.sm }]}
      />
    </View>
  )
})

// The viewer is dark in both color schemes.
const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.dark.background },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: COLORS.dark.scrim },
  closeButton: {
    position: 'absolute',
    left: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.dark.scrim,
  },
})
