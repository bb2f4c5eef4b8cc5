import { FlatList, StyleSheet } from 'react-native'

import { SPACING } from '../../style/tokens'
import { Touchable } from '../core/Touchable'
import { Thumbnail } from './Thumbnail'

/**
 * A horizontal list of photo tiles that runs to the edges of a padded screen. `renderCaption` and `getLabel` receive a
 * `DishSummary`, and `onPress` its id.
 */
export function DishTileRow({ dishes, tileWidth, tileHeight, renderCaption, getLabel, onPress, onEndReached }) {
  const renderTile = ({ item: dish }) => (
    <Touchable label={getLabel(dish)} onPress={() => onPress(dish.id)} style={{ width: tileWidth }}>
      <Thumbnail media={dish.cover} style={[styles.thumbnail, { height: tileHeight }]} />
      {renderCaption(dish)}
    </Touchable>
  )

  return (
    <FlatList
      horizontal
      data={dishes}
      renderItem={renderTile}
      initialNumToRender={4}
      onEndReached={onEndReached}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  thumbnail: { marginBottom: SPACING.xs },
})
