import { createExcerpt } from '../domain/searchExcerpt'
import { createSpellingPattern } from '../domain/spellings'
import { selectDishPage } from './dishSummaries'
import { JSON_LIST } from './Session'

const TAGGED_SEARCH_INDEX_SQL = 'dishTagIndex CROSS JOIN dishSearchIndex USING (cookedOn, createdAt, dishId)'

function joinConditions(conditions, operator) {
  return {
    sql: `(${conditions.map(condition => condition.sql).join(` ${operator} `)})`,
    parameters: conditions.flatMap(condition => condition.parameters),
  }
}

function createTextCondition(text) {
  return { sql: 'instr(foldedText, ?)', parameters: [text] }
}

function createSpellingsCondition(spellings) {
  return joinConditions(spellings.map(createTextCondition), 'OR')
}

function createTagsCondition(tagIds) {
  return {
    sql: `dishId IN (SELECT dishId FROM dishTagIndex WHERE tagId IN ${JSON_LIST})`,
    parameters: [JSON.stringify(tagIds)],
  }
}

/** If every result must have one particular tag, only that tag's dishes are read. */
function getSearchSource({ tagIdGroups, spellingGroups }) {
  const singleTagGroup = tagIdGroups.find(tagIds => tagIds.length === 1)
  const { sql, parameters } = joinConditions(
    [
      ...tagIdGroups.map(tagIds =>
        tagIds === singleTagGroup ? { sql: 'tagId = ?', parameters: tagIds } : createTagsCondition(tagIds),
      ),
      ...spellingGroups.map(createSpellingsCondition),
    ],
    'AND',
  )
  const tablesSql = singleTagGroup ? TAGGED_SEARCH_INDEX_SQL : 'dishSearchIndex'
  return { sql: `SELECT dishId AS id, cookedOn, createdAt FROM ${tablesSql} WHERE ${sql}`, parameters }
}

export class SearchRepository {
  constructor({ database }) {
    this.database = database
  }

  /**
   * Resolves to one page of `DishSummary`, each with the `excerpt` of its notes that matched.
   * @param {import('../domain/searchQuery').SearchCriteria} criteria
   * @param {import('./dishSummaries').PageRequest} pageRequest
   */
  async searchDishes(criteria, pageRequest) {
    const spellings = criteria.spellingGroups.flat()
    const pattern = spellings.length > 0 ? createSpellingPattern(spellings) : null
    const dishes = await this.database.read(session =>
      selectDishPage(session, getSearchSource(criteria), pageRequest, pattern ? ['notes'] : []),
    )
    return dishes.map(({ notes, ...dish }) => ({ ...dish, excerpt: pattern ? createExcerpt(notes, pattern) : [] }))
  }
}
