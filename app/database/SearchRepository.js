import { groupByKey } from '../domain/collections'
import { createExcerpt } from '../domain/searchExcerpt'
import { createSpellingPattern } from '../domain/spellings'
import { selectDishPage } from './dishSummaries'
import { JSON_LIST } from './Session'

const SHARED_PREFIX_LENGTH = 2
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

/** Tests a prefix that several spellings share only once, which rules out most dishes in a few scans. */
function createSpellingsCondition(spellings) {
  const spellingsByPrefix = groupByKey(spellings, spelling => [...spelling].slice(0, SHARED_PREFIX_LENGTH).join(''))
  const conditions = [...spellingsByPrefix].map(([prefix, group]) => {
    const groupCondition = joinConditions(group.map(createTextCondition), 'OR')
    return group.length === 1 ? groupCondition : joinConditions([createTextCondition(prefix), groupCondition], 'AND')
  })
  return joinConditions(conditions, 'OR')
}

function createTagsCondition(tagIds) {
  // The unary plus makes the planner read the dish's few tags, and not probe each of `tagIds`.
  return {
    sql: `EXISTS (SELECT 1 FROM dishTagIndex WHERE dishId = dishSearchIndex.dishId AND +tagId IN ${JSON_LIST})`,
    parameters: [JSON.stringify(tagIds)],
  }
}

/** Reads only the requested `dishIds`, or else only the dishes of a tag that every result must have, or else all. */
function getSearchSource({ tagIdGroups, spellingGroups }, { dishIds }) {
  const singleTagGroup = dishIds ? undefined : tagIdGroups.find(tagIds => tagIds.length === 1)
  const tagConditions = tagIdGroups.map(tagIds =>
    tagIds === singleTagGroup ? { sql: 'tagId = ?', parameters: tagIds } : createTagsCondition(tagIds),
  )
  const { sql, parameters } = joinConditions([...tagConditions, ...spellingGroups.map(createSpellingsCondition)], 'AND')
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
      selectDishPage(session, getSearchSource(criteria, pageRequest), pageRequest, pattern ? ['notes'] : []),
    )
    return dishes.map(({ notes, ...dish }) => ({ ...dish, excerpt: pattern ? createExcerpt(notes, pattern) : [] }))
  }
}
