import { useTranslator } from '../../context/AppContext'
import { Button } from '../core/Button'
import { ListGroup, ListRow } from '../core/ListGroup'
import { Sheet } from '../core/Sheet'
import { getMediaItemName } from './MediaTile'

/** Runs one of `actions`, which hold the props of a `ListRow`, and closes. */
function ActionSheet({ title, message, actions, onClose }) {
  const { t } = useTranslator()

  function runAction(action) {
    onClose()
    action.onPress()
  }

  return (
    <Sheet title={title} message={message} onClose={onClose}>
      <ListGroup>
        {actions.map(action => (
          <ListRow key={action.title} {...action} hasChevron={false} onPress={() => runAction(action)} />
        ))}
      </ListGroup>
      <Button variant='plain' title={t('common.cancel')} onPress={onClose} />
    </Sheet>
  )
}

export function MediaSourceSheet({ onSelect, onClose }) {
  const { t } = useTranslator()
  const actions = [
    { icon: 'camera-outline', title: t('editor.media.takePhoto'), onPress: () => onSelect('photo') },
    { icon: 'video-outline', title: t('editor.media.recordVideo'), onPress: () => onSelect('video') },
    { icon: 'image-multiple-outline', title: t('editor.media.chooseFromLibrary'), onPress: () => onSelect('library') },
  ]
  return <ActionSheet title={t('editor.media.addLabel')} actions={actions} onClose={onClose} />
}

/** Reorders or removes `items[index]` without dragging. */
export function MediaItemSheet({ mediaList, items, index, onClose }) {
  const { t } = useTranslator()
  const item = items[index]
  const moveActions = [
    { icon: 'image-frame', title: t('editor.media.makeCover'), toIndex: 0 },
    { icon: 'arrow-left', title: t('editor.media.moveEarlier'), toIndex: index - 1 },
    { icon: 'arrow-right', title: t('editor.media.moveLater'), toIndex: index + 1 },
  ]
    .filter(({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex < items.length)
    .map(({ toIndex, ...action }) => ({ ...action, onPress: () => mediaList.moveItem(item.id, toIndex) }))
  const removeAction = {
    icon: 'trash-can-outline',
    title: t('editor.media.remove'),
    isDestructive: true,
    onPress: () => mediaList.removeItem(item),
  }
  return (
    <ActionSheet
      title={getMediaItemName(t, item, index)}
      message={moveActions.length > 0 ? t('editor.media.reorderHint') : null}
      actions={[...moveActions, removeAction]}
      onClose={onClose}
    />
  )
}
