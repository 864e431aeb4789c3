import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { useSnackbar } from '../components'
import { useAppSelector } from '../redux/hooks'

/** Tells the user each time that the phone fails to store a change. */
export function useFailedWriteNotice(): void {
  const { t } = useTranslation('navigation')
  const showSnackbar = useSnackbar()
  const failureCount = useAppSelector((state) => state.storageStatus.failedWriteCount)
  const notifiedCount = useRef(0)

  useEffect(() => {
    if (failureCount > notifiedCount.current) showSnackbar(t('storage.writeFailed'))
    notifiedCount.current = failureCount
  }, [failureCount, showSnackbar, t])
}
