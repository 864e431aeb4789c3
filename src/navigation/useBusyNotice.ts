import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { useSnackbar } from '../components'
import { useAppSelector } from '../redux/hooks'

/** Tells the member each time that a request is retried because the server is busy. */
export function useBusyNotice(): void {
  const { t } = useTranslation('requests')
  const showSnackbar = useSnackbar()
  const retryCount = useAppSelector((state) => state.connectivity.busyRetryCount)
  const notifiedCount = useRef(retryCount)

  useEffect(() => {
    if (retryCount > notifiedCount.current) showSnackbar(t('retrying'))
    notifiedCount.current = retryCount
  }, [retryCount, showSnackbar, t])
}
