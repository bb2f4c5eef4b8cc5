const fs = require('node:fs/promises')
const path = require('node:path')

const { MAILBOX_DIRECTORY } = require('./directories')

function getMailPath(email) {
  return path.join(MAILBOX_DIRECTORY, `${encodeURIComponent(email)}.txt`)
}

function findSignInCode(mailText) {
  return /^\d{6}$/m.exec(mailText)[0]
}

/** Prints the mail's sign-in code, and keeps the latest mail of each address in a file. */
async function deliverMail({ to, text }) {
  await fs.mkdir(MAILBOX_DIRECTORY, { recursive: true })
  await fs.writeFile(getMailPath(to), text)
  console.log(`Sign-in code for ${to}: ${findSignInCode(text)}`)
}

/** Resolves to the latest code sent to `email`. The mail is there by the time the app asks for the code. */
async function readSignInCode(email) {
  return findSignInCode(await fs.readFile(getMailPath(email), 'utf8'))
}

module.exports = { deliverMail, findSignInCode, readSignInCode }
