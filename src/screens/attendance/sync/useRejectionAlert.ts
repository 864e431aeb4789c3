import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { useSnackbar } from '../../../components'
import { useOpenTarget } from '../../../navigation/useOpenTarget'
import { useAppSelector } from '../../../redux/hooks'

/** Announces new rejections on whichever screen is open. The attendance screens list them. */
export function useRejectionAlert(): void {
  const { t } = useTranslation('attendance')
  const openTarget = useOpenTarget()
  const showSnackbar = useSnackbar()
  const count = useAppSelector((state) => state.encrypted.attendanceQueue.rejections.length)
  const previousCount = useRef(count)

  useEffect(() => {
    if (count > previousCount.current) {
      showSnackbar(t('rejections.alert'), {
        label: t('rejections.open'),
        onPress: () => openTarget('attendance'),
      })
    }
    previousCount.current = count
  }, [count, openTarget, showSnackbar, t])
}
