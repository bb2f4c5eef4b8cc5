import { LiveQuery } from './LiveQuery'

export class TagStore {
  constructor({ database, tagRepository }) {
    this.tagRepository = tagRepository
    this.tagsQuery = new LiveQuery(
      database,
      () => tagRepository.listTags(),
      change => ['tags', 'dishTags', 'dishes'].some(table => change.tables.has(table)),
    )
  }

  /** Every tag with its dish count, the most used first. Read it in an observer, which makes it load. */
  get tags() {
    return this.tagsQuery.value ?? []
  }

  renameTag(tagId, name) {
    return this.tagRepository.renameTag(tagId, name)
  }

  deleteTag(tagId) {
    return this.tagRepository.deleteTag(tagId)
  }
}
