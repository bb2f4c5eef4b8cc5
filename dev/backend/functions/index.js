// The functions of `npm run dev`: the production handlers, with a directory in place of S3 and no SMTP server.
const { createFunctions } = require('../../../functions/createFunctions')
const { MEDIA_DIRECTORY } = require('../directories')
const { deliverMail } = require('../mailbox')
const { DirectoryStorage } = require('./DirectoryStorage')

module.exports = createFunctions({
  createServices: () => ({
    mailer: { sendMail: deliverMail },
    storage: new DirectoryStorage(MEDIA_DIRECTORY),
    signInHashKey: 'development',
  }),
})
