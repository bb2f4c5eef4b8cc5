const { findOrCreateUser } = require('./accounts')
const { createStatusToken } = require('./accountStatus')
const { buildSignInMail } = require('./signInMail')
const { createSignInError, getCallerAddress, parseCode, parseEmail } = require('./signInRequests')

/** Mails a code. It never looks the account up, so neither its reply nor its duration tells whether one exists. */
async function requestSignInCode({ signInCodeStore, mailer }, request) {
  const email = parseEmail(request)
  const code = await signInCodeStore.issueCode(email, getCallerAddress(request))
  try {
    await mailer.sendMail({ to: email, ...buildSignInMail(request.data.language, code) })
  } catch (error) {
    const isRecipientRejected = error.command === 'RCPT TO' && error.responseCode >= 500
    throw isRecipientRejected ? createSignInError('invalidEmail') : error
  }
}

async function verifySignInCode(context, request) {
  const email = parseEmail(request)
  await context.signInCodeStore.consumeCode(email, parseCode(request))
  const { uid } = await findOrCreateUser(context, email)
  return { customToken: await context.auth.createCustomToken(uid), statusToken: createStatusToken(context, uid) }
}

module.exports = { requestSignInCode, verifySignInCode }
