const { readFileSync } = require('node:fs')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons'

const defaultConfig = getDefaultConfig(__dirname)
const babelConfigSource = readFileSync(require.resolve('./babel.config.js'), 'utf8')

module.exports = mergeConfig(defaultConfig, {
  // Metro's cache key covers neither the Babel configuration nor the variable that it inlines.
  cacheVersion: `${process.env.FIELDHOUSE_API_URL ?? ''}\n${babelConfigSource}`,
  resolver: {
    // Watching the Python environment and the uploads would exhaust file watchers.
    blockList: [defaultConfig.resolver.blockList, /[/\\]server[/\\](\.venv|var)[/\\]/].flat(),
    // React Native Paper requires the package's main entry, which bundles a second copy of the
    // font that the native projects include.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        context,
        moduleName === ICON_PACKAGE ? `${ICON_PACKAGE}/static` : moduleName,
        platform,
      ),
  },
})
