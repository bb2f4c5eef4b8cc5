import debounce from 'lodash.debounce'
import { action, comparer, computed, makeObservable, observable } from 'mobx'

import { SearchRepository } from '../database/SearchRepository'
import {
  completeTag,
  containsTagMarker,
  listTagCompletions,
  MAX_QUERY_LENGTH,
  parseSearchQuery,
} from '../domain/searchQuery'
import { PagedDishList } from './PagedDishList'

const DEBOUNCE_DELAY_MS = 250
const MAX_SUGGESTED_TAG_COUNT = 20

export class SearchStore {
  inputText = ''
  /** Increments when the store replaces `inputText`, so that the uncontrolled input can follow. */
  inputRevision = 0
  /** @type {import('../domain/searchQuery').SearchCriteria | null} What `list` shows. It trails `inputText`. */
  criteria = null
  list = new PagedDishList()
  #queryText = ''
  #unsubscribe = null
  #submitAfterDelay = debounce(() => this.submitQuery(), DEBOUNCE_DELAY_MS)

  constructor({ database, tagRepository, tagStore, toastStore }) {
    this.database = database
    this.searchRepository = new SearchRepository({ database })
    this.tagRepository = tagRepository
    this.tagStore = tagStore
    this.toastStore = toastStore
    makeObservable(this, {
      inputText: observable,
      inputRevision: observable,
      criteria: observable.ref,
      hasInputText: computed,
      isQueryTooLong: computed,
      tagCompletions: computed.struct,
      setInputText: action.bound,
      replaceInputText: action,
      setCriteria: action,
    })
  }

  get hasInputText() {
    return this.inputText !== ''
  }

  get isQueryTooLong() {
    return this.inputText.trim().length > MAX_QUERY_LENGTH
  }

  get mostUsedTags() {
    return this.#usedTags.slice(0, MAX_SUGGESTED_TAG_COUNT)
  }

  get tagCompletions() {
    if (this.isQueryTooLong) return []
    return listTagCompletions(this.inputText, this.#usedTags).slice(0, MAX_SUGGESTED_TAG_COUNT)
  }

  get #usedTags() {
    return this.tagStore.tags.filter(tag => tag.dishCount > 0)
  }

  start() {
    this.#unsubscribe = this.database.subscribe(change => this.#applyChange(change))
  }

  stop() {
    this.#unsubscribe?.()
    this.#submitAfterDelay.cancel()
  }

  setInputText(text) {
    this.inputText = text
    this.#submitAfterDelay()
  }

  replaceInputText(text) {
    this.inputText = text
    this.inputRevision += 1
    return this.submitQuery()
  }

  selectTag(tag) {
    return this.replaceInputText(completeTag(this.isQueryTooLong ? '' : this.inputText, tag.name))
  }

  /** Searches for `inputText` without waiting for the debounce delay. */
  submitQuery() {
    this.#submitAfterDelay.cancel()
    this.#queryText = this.isQueryTooLong ? '' : this.inputText.trim()
    return this.toastStore.reportFailure(this.#refreshCriteria())
  }

  setCriteria(criteria) {
    this.criteria = criteria
    return this.list.setSource(async pageRequest =>
      criteria ? this.searchRepository.searchDishes(criteria, pageRequest) : [],
    )
  }

  async #refreshCriteria() {
    const queryText = this.#queryText
    const tags = containsTagMarker(queryText) ? await this.tagRepository.listTags() : []
    if (queryText !== this.#queryText) return
    const criteria = parseSearchQuery(queryText, tags)
    if (!comparer.structural(criteria, this.criteria)) await this.setCriteria(criteria)
  }

  async #applyChange(change) {
    if (change.tables.has('tags') || change.affectsAllDishes) await this.#refreshCriteria()
    await this.list.applyChange(change)
  }
}
