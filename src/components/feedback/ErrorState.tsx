import { useTranslation } from 'react-i18next'
import { getErrorMessage, isDenial } from '../../api/errors'
import { useIsOnline } from '../../redux/connectivity'
import { EmptyState } from './EmptyState'

type Props = { error: unknown; onRetry: () => void }

/** Replaces content that could not be loaded, because of `error` or because the app is offline. */
export function ErrorState({ error, onRetry }: Props) {
  const { t } = useTranslation('common')
  const isOnline = useIsOnline()
  if (isDenial(error)) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('error.unavailable')}
        message={getErrorMessage(error)}
      />
    )
  }
  return (
    <EmptyState
      icon={isOnline ? 'alert-circle-outline' : 'cloud-off-outline'}
      title={isOnline ? t('error.title') : t('offline.title')}
      message={isOnline ? getErrorMessage(error) : t('offline.unavailable')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  )
}
