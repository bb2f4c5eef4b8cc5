const { createHmac } = require('node:crypto')

function computeKeyedHash(hashKey, ...values) {
  return createHmac('sha256', hashKey).update(JSON.stringify(values)).digest('hex')
}

module.exports = { computeKeyedHash }
