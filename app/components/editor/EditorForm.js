import { Observer } from 'mobx-react-lite'
import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAnimatedRef, useReducedMotion } from 'react-native-reanimated'

import { MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { ScrollContent } from '../core/ScrollContent'
import { DateField } from './DateField'
import { EditorExitHandler } from './EditorExitHandler'
import { EditorHeader } from './EditorHeader'
import { LinksField } from './LinksField'
import { MediaField } from './MediaField'
import { NameField } from './NameField'
import { NotesField } from './NotesField'
import { RatingField } from './RatingField'
import { TagsField } from './TagsField'

// Leaves room for two rows of suggestions between the focused input and the keyboard.
const KEYBOARD_OFFSET = 2 * MIN_TOUCH_SIZE + SPACING.xl
// An error is at the end of its field, which can be taller than the screen. This much fits above any keyboard.
const ERROR_SCROLL_OFFSET = 160

export function EditorForm({ session }) {
  const isMotionReduced = useReducedMotion()
  const scrollRef = useAnimatedRef()
  const contentRef = useRef(null)
  const nameRef = useRef(null)
  const mediaRef = useRef(null)
  const notesRef = useRef(null)
  const tagsRef = useRef(null)
  const linksRef = useRef(null)

  async function saveDish() {
    await session.saveDish()
    const fieldRefs = { name: nameRef, media: mediaRef, notes: notesRef, tags: tagsRef, links: linksRef }
    fieldRefs[session.firstInvalidField]?.current?.measureLayout(contentRef.current, (x, y, width, height) => {
      scrollRef.current.scrollTo({ y: Math.max(0, y + height - ERROR_SCROLL_OFFSET), animated: !isMotionReduced })
    })
  }

  return (
    <>
      <Observer>
        {() => <EditorHeader isNewDish={session.isNewDish} isSaving={session.status === 'saving'} onSave={saveDish} />}
      </Observer>
      <ScrollContent ref={scrollRef} bottomOffset={KEYBOARD_OFFSET} keyboardDismissMode='interactive'>
        <View ref={contentRef} collapsable={false} style={styles.fields}>
          <View ref={nameRef}>
            <NameField session={session} />
          </View>
          <View ref={mediaRef} style={styles.media}>
            <MediaField session={session} scrollRef={scrollRef} />
          </View>
          <DateField session={session} />
          <RatingField form={session.form} />
          <View ref={notesRef}>
            <NotesField form={session.form} />
          </View>
          <View ref={tagsRef}>
            <TagsField form={session.form} />
          </View>
          <View ref={linksRef}>
            <LinksField form={session.form} />
          </View>
        </View>
      </ScrollContent>
      <EditorExitHandler session={session} />
    </>
  )
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
  // A dragged tile passes over the fields below it.
  media: { zIndex: 1 },
})
