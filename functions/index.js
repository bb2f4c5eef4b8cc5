const { defineSecret, defineString } = require('firebase-functions/params')

const { createFunctions } = require('./createFunctions')
const { createSmtpMailer } = require('./createSmtpMailer')
const { S3Storage } = require('./S3Storage')

const MAIL_FROM = defineString('MAIL_FROM', { description: 'Sender of sign-in codes: Okawari <no-reply@example.com>' })
const S3_ENDPOINT = defineString('S3_ENDPOINT', { description: 'URL of the S3-compatible server' })
const S3_REGION = defineString('S3_REGION', { description: 'Region of the media bucket' })
const S3_BUCKET = defineString('S3_BUCKET', { description: 'Name of the private media bucket' })

const SMTP_URL = defineSecret('SMTP_URL')
const S3_ACCESS_KEY_ID = defineSecret('S3_ACCESS_KEY_ID')
const S3_SECRET_ACCESS_KEY = defineSecret('S3_SECRET_ACCESS_KEY')
const SIGN_IN_HASH_KEY = defineSecret('SIGN_IN_HASH_KEY')

module.exports = createFunctions({
  secrets: [SMTP_URL, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY, SIGN_IN_HASH_KEY],
  createServices: () => ({
    mailer: createSmtpMailer({ url: SMTP_URL.value(), from: MAIL_FROM.value() }),
    storage: new S3Storage({
      endpoint: S3_ENDPOINT.value(),
      region: S3_REGION.value(),
      bucket: S3_BUCKET.value(),
      credentials: { accessKeyId: S3_ACCESS_KEY_ID.value(), secretAccessKey: S3_SECRET_ACCESS_KEY.value() },
    }),
    signInHashKey: SIGN_IN_HASH_KEY.value(),
  }),
})
