import { useTranslation } from 'react-i18next'

import { useMe } from '../../api/MeContext'
import { matchLanguage, type Language } from '../../i18n'
import { usePlatformServices } from '../../platform/PlatformServicesContext'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { accountPreferencesChanged, preferencesChanged } from '../../redux/preferences'
import { useAccountPreferences } from '../../redux/useAccountPreferences'
import { PreferenceRow } from './PreferenceRow'

export function LanguageRow() {
  const { t } = useTranslation('settings')
  const dispatch = useAppDispatch()
  const services = usePlatformServices()
  const me = useMe()
  const preference = useAppSelector((state) => state.preferences.language)
  const { unsavedLanguage } = useAccountPreferences()

  function selectLanguage(selection: Language | 'system') {
    const language =
      selection === 'system' ? matchLanguage(services.getDeviceLanguage()) : selection
    dispatch(preferencesChanged({ language: selection }))
    dispatch(accountPreferencesChanged({ userId: me.id, unsavedLanguage: language }))
  }

  return (
    <PreferenceRow
      icon="translate"
      title={t('language')}
      hint={t(`languageHint.${unsavedLanguage ?? me.language}`)}
      options={[
        { value: 'system', label: t('matchPhone') },
        { value: 'en', label: 'English' },
        { value: 'es', label: 'Español' },
      ]}
      value={preference}
      onChange={selectLanguage}
    />
  )
}
