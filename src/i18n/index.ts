import i18n from 'i18next'
import moment from 'moment'
import 'moment/locale/es-us'
import { initReactI18next } from 'react-i18next'
import { en } from './en'
import { es } from './es'
import { spanishFormatters } from './es/formatters'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof en
  }
}

export type Language = 'en' | 'es'

/** Returns the supported language for a BCP 47 tag such as `es-MX`. */
export function matchLanguage(languageTag: string): Language {
  return languageTag.split('-')[0] === 'es' ? 'es' : 'en'
}

export { i18n }

// Registered before init, so that moment changes locale before any component renders again.
i18n.on('languageChanged', (language) => moment.locale(language === 'es' ? 'es-us' : 'en'))

i18n.use(initReactI18next).init({
  defaultNS: 'common',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
  lng: 'en',
  resources: { en, es },
})

for (const [name, format] of Object.entries(spanishFormatters)) {
  i18n.services.formatter?.add(name, format)
}
