import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, ConfirmSheet, Text } from '../components'
import { useAppDispatch } from '../redux/hooks'
import { resetUnreadableStore, type SecureStore } from '../redux/storage/storageStatus'
import { LaunchScreen } from './LaunchScreen'

type Props = { store: SecureStore }

/** Shown while the launch repeats a keychain read. Android's keystore can also fail for good. */
export function UnreadableStorageScreen({ store }: Props) {
  const { t } = useTranslation('navigation', { keyPrefix: 'storage' })
  const dispatch = useAppDispatch()
  const [status, setStatus] = useState<'idle' | 'confirming' | 'resetting' | 'failed'>('idle')
  const canLoseData = store === 'encryptedStorage'

  function resetStore() {
    setStatus('resetting')
    dispatch(resetUnreadableStore()).catch(() => setStatus('failed'))
  }

  return (
    <>
      <LaunchScreen>
        <Text role="heading" variant="title" align="center">
          {t('title')}
        </Text>
        <Text role="alert" align="center">
          {t(status === 'failed' ? 'resetFailed' : store)}
        </Text>
        <Button
          variant="link"
          label={t(canLoseData ? 'reset' : 'signIn')}
          loading={status === 'resetting'}
          onPress={canLoseData ? () => setStatus('confirming') : resetStore}
        />
      </LaunchScreen>
      <ConfirmSheet
        visible={status === 'confirming'}
        destructive
        title={t('resetTitle')}
        message={t('resetMessage')}
        confirmLabel={t('resetConfirm')}
        onConfirm={resetStore}
        onClose={() => setStatus('idle')}
      />
    </>
  )
}
