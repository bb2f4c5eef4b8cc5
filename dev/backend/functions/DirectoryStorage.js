const fs = require('node:fs')
const path = require('node:path')

/** The `ObjectStorage` over a local directory. */
class DirectoryStorage {
  constructor(rootDirectory) {
    this.rootDirectory = rootDirectory
  }

  async putObject(key, body) {
    fs.mkdirSync(path.dirname(this.#getPath(key)), { recursive: true })
    fs.writeFileSync(this.#getPath(key), body)
  }

  async getObject(key) {
    return fs.existsSync(this.#getPath(key)) ? fs.readFileSync(this.#getPath(key)) : null
  }

  async deleteObject(key) {
    fs.rmSync(this.#getPath(key), { force: true })
  }

  async deletePrefix(prefix) {
    fs.rmSync(this.#getPath(prefix), { force: true, recursive: true })
  }

  #getPath(key) {
    return path.join(this.rootDirectory, key)
  }
}

module.exports = { DirectoryStorage }
