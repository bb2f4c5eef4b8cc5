import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { ScrollView, View } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { createStylesHook } from '../../hooks/useTheme'
import { ROUTES } from '../../routes'
import { SPACING } from '../../style/tokens'
import { Button } from '../core/Button'
import { FooterBar } from '../core/Screen'
import { Thumbnail } from '../dish/Thumbnail'
import { MediaCarousel } from '../media/MediaCarousel'
import { DeleteDishSheet } from './DeleteDishSheet'
import { DetailHeader, useDetailHeaderHeight } from './DetailHeader'
import { DishFields } from './DishFields'
import { DishHistory } from './DishHistory'

/** The distance from the bottom of the media to the bottom of the name's first line. */
const NAME_OFFSET = 48

/** Tracks whether the media, and then the name, have scrolled under the header. */
function useScrollThresholds(headerHeight) {
  const [mediaHeight, setMediaHeight] = useState(0)
  const [isMediaHidden, setIsMediaHidden] = useState(false)
  const [isNameHidden, setIsNameHidden] = useState(false)
  return {
    isMediaHidden,
    isNameHidden,
    handleMediaLayout: event => setMediaHeight(event.nativeEvent.layout.height),
    handleScroll(event) {
      const distancePastMedia = event.nativeEvent.contentOffset.y + headerHeight - mediaHeight
      setIsMediaHidden(distancePastMedia > 0)
      setIsNameHidden(distancePastMedia > NAME_OFFSET)
    },
  }
}

export function DishDetail({ dish }) {
  const styles = useStyles()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const { t } = useTranslator()
  const headerHeight = useDetailHeaderHeight()
  const { isMediaHidden, isNameHidden, handleMediaLayout, handleScroll } = useScrollThresholds(headerHeight)
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)
  const hasMedia = dish.media.length > 0
  const openEditor = () => navigation.navigate(ROUTES.dishEditor, { dishId: dish.id })

  return (
    <View style={styles.screen}>
      <DetailHeader
        title={isNameHidden ? dish.name : null}
        hasMedia={hasMedia}
        isOpaque={isMediaHidden}
        onEdit={openEditor}
        onDelete={() => setIsConfirmingDeletion(true)}
      />
      <ScrollView testID='dish-detail' scrollEventThrottle={32} onScroll={handleScroll}>
        <View onLayout={handleMediaLayout}>
          {hasMedia ? (
            <MediaCarousel
              // A native pager keeps its position when its pages change, so an edited list gets a new one.
              key={dish.media.map(media => media.id).join()}
              mediaItems={dish.media}
              isOnScreen={isFocused && !isMediaHidden}
              topInset={headerHeight}
              onOpenPhoto={mediaId => navigation.navigate(ROUTES.mediaViewer, { dishId: dish.id, mediaId })}
            />
          ) : (
            <Thumbnail media={null} iconSize={88} style={[styles.placeholder, { paddingTop: headerHeight }]} />
          )}
        </View>
        <View style={styles.body}>
          <DishFields dish={dish} onAddNotes={openEditor} />
          <DishHistory dishId={dish.id} />
        </View>
      </ScrollView>
      <FooterBar>
        <Button
          icon='repeat'
          title={t('detail.cookAgain')}
          onPress={() => navigation.navigate(ROUTES.dishEditor, { sourceDishId: dish.id })}
        />
      </FooterBar>
      {isConfirmingDeletion && <DeleteDishSheet dish={dish} onClose={() => setIsConfirmingDeletion(false)} />}
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  placeholder: { paddingBottom: 48, borderRadius: 0 },
  body: { gap: SPACING.md, padding: SPACING.lg },
}))
