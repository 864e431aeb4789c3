import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { useUpdateMeMutation } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { matchLanguage } from '../../i18n'
import { useForegroundCount, useIsOnline } from '../../redux/connectivity'

/** Saves the app's language to the account, which sets the language of notifications and mail. */
export function useLanguageSync(): void {
  const language = matchLanguage(useTranslation().i18n.language)
  const accountLanguage = useMe().language
  const isOnline = useIsOnline()
  // A failed request is retried on the next return to the foreground.
  const foregroundCount = useForegroundCount()
  const [updateMe] = useUpdateMeMutation()

  useEffect(() => {
    if (isOnline && language !== accountLanguage) updateMe({ userUpdate: { language } })
  }, [accountLanguage, foregroundCount, isOnline, language, updateMe])
}
