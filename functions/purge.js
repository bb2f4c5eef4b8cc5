const { finishAccountDeletions } = require('./accounts')
const { purgeRecords } = require('./purgeRecords')

/** The daily clean-up. A failure of one task does not stop the others, and the next run resumes it. */
async function purgeExpiredData(context) {
  const outcomes = await Promise.allSettled([
    finishAccountDeletions(context),
    context.signInCodeStore.deleteExpiredDocuments(),
    purgeRecords(context),
  ])
  const errors = outcomes.filter(outcome => outcome.status === 'rejected').map(outcome => outcome.reason)
  if (errors.length > 0) throw new AggregateError(errors, `Purge failed: ${errors.join('; ')}`)
}

module.exports = { purgeExpiredData }
