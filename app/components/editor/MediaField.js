import { observer } from 'mobx-react-lite'
import { useCallback, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Sortable from 'react-native-sortables'

import { useServices, useStores, useTranslator } from '../../context/AppContext'
import { SPACING } from '../../style/tokens'
import { Banner } from '../core/Banner'
import { ErrorText } from '../core/Field'
import { MediaItemSheet, MediaSourceSheet } from './MediaSheets'
import { AddMediaTile, MediaTile } from './MediaTile'
import { useErrorMessage } from './useErrorMessage'

const COLUMN_COUNT = 3
const ADD_TILE_ITEM = { id: 'add' }

function PermissionBanner({ onDismiss }) {
  const { toastStore } = useStores()
  const { linking } = useServices()
  const { t } = useTranslator()

  async function openSettings() {
    // The permission may have been granted when the user returns, and the next attempt checks it again.
    if (await toastStore.reportFailure(linking.openSettings())) onDismiss()
  }

  return (
    <Banner
      icon='camera-off-outline'
      message={t('editor.media.permissionDenied')}
      action={{ title: t('common.openSettings'), onPress: openSettings }}
      onDismiss={onDismiss}
    />
  )
}

/** `scrollRef` is the animated ref of the scroll view, which scrolls while a tile is dragged to its edge. */
export const MediaField = observer(function MediaField({ session, scrollRef }) {
  const { haptics } = useServices()
  const { mediaList } = session
  const { items } = mediaList
  const error = useErrorMessage(...mediaList.errors)
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false)
  const [selectedId, setSelectedId] = useState(null)
  const selectedIndex = items.findIndex(item => item.id === selectedId)
  // A dragged tile stays under the pointer, so releasing it can also count as a press.
  const isDraggingRef = useRef(false)

  const renderItem = useCallback(
    ({ item, index }) =>
      item === ADD_TILE_ITEM ? (
        <Sortable.Handle mode='fixed-order'>
          <AddMediaTile mediaList={mediaList} onPress={() => setIsSourceSheetOpen(mediaList.checkCapacity())} />
        </Sortable.Handle>
      ) : (
        <Sortable.Handle>
          <MediaTile
            mediaList={mediaList}
            item={item}
            index={index}
            onPress={() => !isDraggingRef.current && setSelectedId(item.id)}
          />
        </Sortable.Handle>
      ),
    [mediaList],
  )

  function startDrag() {
    isDraggingRef.current = true
    haptics.playSelection()
  }

  return (
    <View style={styles.container}>
      <Sortable.Grid
        customHandle
        columns={COLUMN_COUNT}
        columnGap={SPACING.sm}
        rowGap={SPACING.sm}
        data={[...items, ADD_TILE_ITEM]}
        renderItem={renderItem}
        scrollableRef={scrollRef}
        onDragStart={startDrag}
        onActiveItemDropped={() => (isDraggingRef.current = false)}
        onDragEnd={({ key, toIndex }) => mediaList.moveItem(key, toIndex)}
      />
      {error !== '' && <ErrorText>{error}</ErrorText>}
      {mediaList.isPermissionDenied && <PermissionBanner onDismiss={() => mediaList.clearMessages()} />}
      {isSourceSheetOpen && (
        <MediaSourceSheet onSelect={source => session.pickMedia(source)} onClose={() => setIsSourceSheetOpen(false)} />
      )}
      {selectedIndex >= 0 && (
        <MediaItemSheet mediaList={mediaList} items={items} index={selectedIndex} onClose={() => setSelectedId(null)} />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
})
