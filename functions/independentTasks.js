/** Runs `task` for one item after another, also after a failure. Rejects at the end if any task failed. */
async function forEachIndependently(items, task) {
  const errors = []
  for await (const item of items) await task(item).catch(error => errors.push(error))
  throwCollectedErrors(errors)
}

/** Like `Promise.all`, but waits for every promise, because a function's CPU is throttled after its response. */
async function waitForAll(promises) {
  const outcomes = await Promise.allSettled(promises)
  throwCollectedErrors(outcomes.filter(outcome => outcome.status === 'rejected').map(outcome => outcome.reason))
}

function throwCollectedErrors(errors) {
  const causes = errors.flatMap(error => (error instanceof AggregateError ? error.errors : error))
  if (causes.length > 0) throw new AggregateError(causes, `${causes.length} tasks failed, the first with ${causes[0]}`)
}

module.exports = { forEachIndependently, waitForAll }
