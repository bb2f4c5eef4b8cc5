const { expo: phoneConfig } = require('../app.json')

module.exports = {
  name: phoneConfig.name,
  slug: `${phoneConfig.slug}-preview`,
  version: phoneConfig.version,
  platforms: ['web'],
  web: { output: 'single', favicon: './favicon.png' },
}
