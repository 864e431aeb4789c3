import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { useUpdateMeMutation } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { matchLanguage } from '../../i18n'
import { useForegroundCount, useIsOnline } from '../../redux/connectivity'
import { useAppDispatch } from '../../redux/hooks'
import { accountPreferencesChanged } from '../../redux/preferences'
import { useAccountPreferences } from '../../redux/useAccountPreferences'

/**
 * Saves a language selected in Settings to the account, for notifications and mail. The phone's own
 * language is saved only to an account that never had one chosen, so that two phones do not compete.
 */
export function useLanguageSync(): void {
  const dispatch = useAppDispatch()
  const appLanguage = matchLanguage(useTranslation().i18n.language)
  const { id: userId, language: accountLanguage, hasChosenLanguage } = useMe()
  const { unsavedLanguage } = useAccountPreferences()
  const isOnline = useIsOnline()
  // A failed request is retried on the next return to the foreground.
  const foregroundCount = useForegroundCount()
  const [updateMe] = useUpdateMeMutation()
  const initialLanguage = hasChosenLanguage || appLanguage === accountLanguage ? null : appLanguage
  const language = unsavedLanguage ?? initialLanguage

  useEffect(() => {
    if (!isOnline || language === null) return
    let isCurrent = true
    updateMe({ userUpdate: { language } }).then(({ error }) => {
      if (isCurrent && !error)
        dispatch(accountPreferencesChanged({ userId, unsavedLanguage: null }))
    })
    return () => {
      isCurrent = false
    }
  }, [dispatch, foregroundCount, isOnline, language, updateMe, userId])
}
