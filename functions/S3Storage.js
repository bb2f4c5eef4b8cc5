const { buffer } = require('node:stream/consumers')

const { NoSuchKey, paginateListObjectsV2, S3 } = require('@aws-sdk/client-s3')

/** The `ObjectStorage` over one bucket of any S3-compatible server. */
class S3Storage {
  constructor({ endpoint, region, bucket, credentials }) {
    this.bucket = bucket
    this.client = new S3({
      endpoint,
      region,
      credentials,
      // Not every compatible server has bucket subdomains or the newer checksum headers.
      forcePathStyle: true,
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      requestHandler: { connectionTimeout: 10_000, socketTimeout: 60_000 },
    })
  }

  async putObject(key, body) {
    await this.client.putObject({ Bucket: this.bucket, Key: key, Body: body })
  }

  async getObject(key) {
    try {
      const { Body } = await this.client.getObject({ Bucket: this.bucket, Key: key })
      return await buffer(Body)
    } catch (error) {
      if (error instanceof NoSuchKey) return null
      throw error
    }
  }

  async deleteObject(key) {
    await this.client.deleteObject({ Bucket: this.bucket, Key: key })
  }

  /** Deletes objects singly, because the SDK's bulk delete always sends one of the newer checksum headers. */
  async deletePrefix(prefix) {
    const pages = paginateListObjectsV2({ client: this.client, pageSize: 50 }, { Bucket: this.bucket, Prefix: prefix })
    for await (const { Contents = [] } of pages) await Promise.all(Contents.map(({ Key }) => this.deleteObject(Key)))
  }
}

module.exports = { S3Storage }
