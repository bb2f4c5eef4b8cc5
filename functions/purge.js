const { finishAccountDeletions } = require('./accounts')
const { waitForAll } = require('./independentTasks')
const { purgeRecords } = require('./purgeRecords')

/** The daily clean-up. A failure of one task does not stop the others, and the next run resumes it. */
function purgeExpiredData(context) {
  return waitForAll([
    finishAccountDeletions(context),
    context.signInCodeStore.deleteExpiredDocuments(),
    purgeRecords(context),
  ])
}

module.exports = { purgeExpiredData }
