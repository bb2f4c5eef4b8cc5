import { action, computed, makeObservable, observable } from 'mobx'

import { appendLinkUrl, appendTagName, getDishNameError, getNotesError } from '../../domain/dishInput'
import { mergeSourceDish } from '../../domain/draft'
import { filterTags, getTagKey, getTagNameError, includesTagName, normalizeTagName } from '../../domain/tag'

const MAX_TAG_SUGGESTION_COUNT = 6

/** The editor's fields other than media. Each error is `null` or a key under `editor.errors`. */
export class DishForm {
  tagError = null
  linkError = null
  hasBeenValidated = false
  /** How many times the app, not the user, has replaced each text. The inputs are uncontrolled and remount on this. */
  replacementCounts = { name: 0, notes: 0 }

  constructor({ tagStore }, { values, sourceDish }) {
    this.tagStore = tagStore
    this.values = values
    this.sourceDish = sourceDish
    makeObservable(this, {
      values: observable.shallow,
      sourceDish: observable.ref,
      tagError: observable,
      linkError: observable,
      hasBeenValidated: observable,
      replacementCounts: observable,
      nameError: computed,
      notesError: computed,
      hasLinkText: computed,
      containsSourceNotes: computed,
      setValue: action,
      addTag: action,
      removeTag: action,
      addLink: action,
      removeLink: action,
      applySourceDish: action,
      copySourceNotes: action,
      validate: action,
    })
  }

  get nameError() {
    const error = getDishNameError(this.values.name)
    return error === 'nameRequired' && !this.hasBeenValidated ? null : error
  }

  get notesError() {
    return getNotesError(this.values.notes)
  }

  get hasLinkText() {
    return this.values.linkText !== ''
  }

  get containsSourceNotes() {
    return this.values.notes.includes(this.sourceDish.notes)
  }

  /** The existing tags that match the typed text and that the dish does not have yet. */
  get suggestedTags() {
    const addedKeys = this.values.tagNames.map(getTagKey)
    return filterTags(this.tagStore.tags, this.values.tagText)
      .filter(tag => !addedKeys.includes(getTagKey(tag.name)))
      .slice(0, MAX_TAG_SUGGESTION_COUNT)
  }

  /** The name of the tag that adding the typed text would create, or `null`. */
  get newTagName() {
    const { tagText, tagNames } = this.values
    const isKnown = this.#findTag(tagText) || includesTagName(tagNames, tagText)
    return isKnown || getTagNameError(tagText) ? null : normalizeTagName(tagText)
  }

  setValue(field, value) {
    this.values[field] = value
    if (field === 'tagText') this.tagError = null
    if (field === 'linkText') this.linkError = null
  }

  addTag(text = this.values.tagText) {
    const { tagNames, error = null } = appendTagName(this.values.tagNames, this.#findTag(text)?.name ?? text)
    this.tagError = error
    if (!error) Object.assign(this.values, { tagNames, tagText: '' })
  }

  removeTag(name) {
    this.values.tagNames = this.values.tagNames.filter(tagName => tagName !== name)
    this.tagError = null
  }

  addLink() {
    const { linkUrls, error = null } = appendLinkUrl(this.values.linkUrls, this.values.linkText)
    this.linkError = error
    if (!error) Object.assign(this.values, { linkUrls, linkText: '' })
  }

  removeLink(url) {
    this.values.linkUrls = this.values.linkUrls.filter(linkUrl => linkUrl !== url)
    this.linkError = null
  }

  applySourceDish(dish) {
    const { values, sourceDish } = mergeSourceDish(this, dish)
    Object.assign(this.values, values)
    this.sourceDish = sourceDish
    this.replacementCounts.name += 1
  }

  copySourceNotes() {
    this.values.notes = [this.values.notes.trimEnd(), this.sourceDish.notes].filter(Boolean).join('\n\n')
    this.replacementCounts.notes += 1
  }

  /** Adds the tag and the link that are typed but not yet added, and returns whether every field is valid. */
  validate() {
    this.hasBeenValidated = true
    this.addTag()
    this.addLink()
    return !(this.nameError || this.notesError || this.tagError || this.linkError)
  }

  #findTag(text) {
    const key = getTagKey(text)
    return this.tagStore.tags.find(tag => getTagKey(tag.name) === key)
  }
}
