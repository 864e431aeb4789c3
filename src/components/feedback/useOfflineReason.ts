import { useTranslation } from 'react-i18next'
import { useIsOnline } from '../../redux/connectivity'

/** Returns the `disabledReason` of a button that writes to the server, or undefined when online. */
export function useOfflineReason(): string | undefined {
  const { t } = useTranslation('common')
  return useIsOnline() ? undefined : t('offline.actionDisabled')
}
