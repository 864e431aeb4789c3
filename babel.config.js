module.exports = (api) => {
  const apiUrl = api.cache.using(() => process.env.FIELDHOUSE_API_URL ?? '')
  if (api.env('production') && !/^https:\/\/\S+$/.test(apiUrl)) {
    throw new Error(
      `FIELDHOUSE_API_URL must be an https:// URL in a release build, got "${apiUrl}"`,
    )
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: ['FIELDHOUSE_API_URL'] }],
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  }
}
