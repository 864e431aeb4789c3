// Hermes lacks crypto.getRandomValues and Intl.PluralRules, so the polyfills load first.
import 'react-native-get-random-values'
import 'intl-pluralrules'

import { createElement } from 'react'
import { AppRegistry } from 'react-native'

import { name as appName } from './app.json'
import { App } from './src/App'
import { createNativeServices } from './src/platform/native/createNativeServices'

const services = createNativeServices()

function Root() {
  return createElement(App, { services })
}

AppRegistry.registerComponent(appName, () => Root)
