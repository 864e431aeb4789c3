const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

const defaultConfig = getDefaultConfig(__dirname)

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines FIELDHOUSE_API_URL, so cached transforms are valid for one value only.
  cacheVersion: `api-url:${process.env.FIELDHOUSE_API_URL ?? ''}`,
  resolver: {
    // Watching the Python environment and the uploads would exhaust file watchers.
    blockList: [defaultConfig.resolver.blockList, /[/\\]server[/\\](\.venv|var)[/\\]/].flat(),
  },
})
