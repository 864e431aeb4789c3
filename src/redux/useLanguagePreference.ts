import { useLayoutEffect } from 'react'

import { i18n, matchLanguage } from '../i18n'
import { usePlatformServices } from '../platform/PlatformServicesContext'
import { useAppSelector } from './hooks'

/** Applies the language preference to translations, dates and the Accept-Language header. */
export function useLanguagePreference(): void {
  const services = usePlatformServices()
  const preference = useAppSelector((state) => state.preferences.language)
  const language =
    preference === 'system' ? matchLanguage(services.getDeviceLanguage()) : preference

  useLayoutEffect(() => {
    i18n.changeLanguage(language)
  }, [language])
}
