const { createTransport } = require('nodemailer')

const SMTP_TIMEOUT_MS = 15_000

/** Returns the `Mailer` for the SMTP server at `url`. */
function createSmtpMailer({ url, from }) {
  return createTransport(
    { url, connectionTimeout: SMTP_TIMEOUT_MS, greetingTimeout: SMTP_TIMEOUT_MS, socketTimeout: SMTP_TIMEOUT_MS },
    { from },
  )
}

module.exports = { createSmtpMailer }
