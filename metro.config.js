const path = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// Build output and the preview's libraries change often and hold no source.
const escapePattern = (text) => text.replace(/[^\w/]/g, '\\$&')
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...['build', '.cache'].map(
    (name) => new RegExp(`^${escapePattern(path.join(__dirname, name))}/`)
  ),
]

module.exports = config
