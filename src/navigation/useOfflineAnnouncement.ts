import { useTranslation } from 'react-i18next'

import { useAnnouncement } from '../components'
import { useIsOnline } from '../redux/connectivity'

/** Announces a lost connection once, although each mounted screen has its own banner. */
export function useOfflineAnnouncement(): void {
  const { t } = useTranslation('common')
  useAnnouncement(useIsOnline() ? undefined : t('offline.banner'))
}
