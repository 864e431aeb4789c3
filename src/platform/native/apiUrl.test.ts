const createBabelConfig = jest.requireActual('../../../babel.config.js')

function configureBuild(environment: string, apiUrl: string) {
  return createBabelConfig({
    env: (name: string) => name === environment,
    cache: { using: () => apiUrl },
  })
}

test.each(['', 'http://members.example.org', 'members.example.org'])(
  'fails a release build whose API address is "%s"',
  (apiUrl) => {
    expect(() => configureBuild('production', apiUrl)).toThrow('must be an https:// URL')
  },
)

test.each([
  ['production', 'https://members.example.org'],
  ['development', 'http://computer.local:8000'],
  ['development', ''],
])('accepts a %s build whose API address is "%s"', (environment, apiUrl) => {
  expect(() => configureBuild(environment, apiUrl)).not.toThrow()
})
