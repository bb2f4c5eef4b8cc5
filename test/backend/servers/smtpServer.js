const { once } = require('node:events')
const fs = require('node:fs')
const path = require('node:path')
const { pipeline } = require('node:stream')

const { SMTPServer } = require('smtp-server')

const { HOST, SMTP_PORT, WORKING_DIRECTORY } = require('../settings')

const MAILBOX_DIRECTORY = path.join(WORKING_DIRECTORY, 'mailbox')

/** The server answers that this address has no mailbox. */
const REJECTED_EMAIL = 'rejected@example.com'

function getMailPath(email) {
  return path.join(MAILBOX_DIRECTORY, `${encodeURIComponent(email)}.eml`)
}

/** Starts an SMTP server that keeps the latest mail of each address. Resolves to the function that stops it. */
async function startSmtpServer() {
  fs.mkdirSync(MAILBOX_DIRECTORY, { recursive: true })
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => done(address === REJECTED_EMAIL ? new Error('No such mailbox') : null),
    onData: (stream, { envelope }, done) =>
      pipeline(stream, fs.createWriteStream(getMailPath(envelope.rcptTo[0].address)), done),
  })
  await once(server.listen(SMTP_PORT, HOST), 'listening')
  return () => new Promise(resolve => server.close(resolve))
}

function readMailText(email) {
  const [headers, ...paragraphs] = fs.readFileSync(getMailPath(email), 'utf8').split('\r\n\r\n')
  const encoding = headers.includes('Content-Transfer-Encoding: base64') ? 'base64' : 'utf8'
  return Buffer.from(paragraphs.join('\n\n'), encoding).toString()
}

module.exports = { readMailText, REJECTED_EMAIL, startSmtpServer }
