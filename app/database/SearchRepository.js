import { createExcerpt } from '../domain/searchExcerpt'
import { createSpellingPattern, listSpellings, splitIntoSegments } from '../domain/spellings'
import { selectDishPage } from './dishSummaries'
import { JSON_LIST_SQL } from './Session'

// GLOB scans in about three quarters of the time of instr().
const SUBSTRING_MATCH_SQL = "foldedText GLOB '*' || ? || '*'"
const GLOB_WILDCARD_PATTERN = /[*?[]/g
const TAGGED_SEARCH_INDEX_SQL = 'dishTagIndex CROSS JOIN dishSearchIndex USING (cookedOn, createdAt, dishId)'

function joinConditions(conditions) {
  return {
    sql: `(${conditions.map(condition => condition.sql).join(' AND ')})`,
    parameters: conditions.flatMap(condition => condition.parameters),
  }
}

function createSubstringCondition(alternatives) {
  return {
    sql: `(${alternatives.map(() => SUBSTRING_MATCH_SQL).join(' OR ')})`,
    parameters: alternatives.map(text => text.replace(GLOB_WILDCARD_PATTERN, '[$&]')),
  }
}

/** Tests each segment alone, cheapest first, which rules out most dishes before any combination is tested. */
function createTermCondition(term) {
  const segments = splitIntoSegments(term).sort((first, second) => first.length - second.length)
  const prefilters = segments.length > 1 ? segments : []
  return joinConditions([...prefilters, listSpellings(term)].map(createSubstringCondition))
}

function createTagsCondition(tagIds) {
  // The unary plus makes the planner read the dish's few tags, and not probe each of `tagIds`.
  return {
    sql: `EXISTS (SELECT 1 FROM dishTagIndex WHERE dishId = dishSearchIndex.dishId AND +tagId IN ${JSON_LIST_SQL})`,
    parameters: [JSON.stringify(tagIds)],
  }
}

/** Reads only the requested `dishIds`, or else only the dishes of a tag that every result must have, or else all. */
function getSearchSource({ tagIdGroups, terms }, { dishIds }) {
  const singleTagGroup = dishIds ? undefined : tagIdGroups.find(tagIds => tagIds.length === 1)
  const tagConditions = tagIdGroups.map(tagIds =>
    tagIds === singleTagGroup ? { sql: 'tagId = ?', parameters: tagIds } : createTagsCondition(tagIds),
  )
  const { sql, parameters } = joinConditions([...tagConditions, ...terms.map(createTermCondition)])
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
    const spellings = criteria.terms.flatMap(listSpellings)
    const pattern = spellings.length > 0 ? createSpellingPattern(spellings) : null
    const dishes = await this.database.read(session =>
      selectDishPage(session, getSearchSource(criteria, pageRequest), pageRequest, pattern ? ['notes'] : []),
    )
    return dishes.map(({ notes, ...dish }) => ({ ...dish, excerpt: pattern ? createExcerpt(notes, pattern) : [] }))
  }
}
