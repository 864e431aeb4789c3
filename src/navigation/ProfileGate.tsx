import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import { getErrorMessage } from '../api/errors'
import { MeContext } from '../api/MeContext'
import { Button, Text } from '../components'
import { useAppDispatch } from '../redux/hooks'
import { useSyncedPart } from '../redux/offline/useSyncedPart'
import { endSession } from '../redux/session'
import { brand } from '../theme'
import { LaunchScreen } from './LaunchScreen'

type Props = { children: ReactNode }

/** Provides the profile. It is stored, so only the first load after a sign-in can wait or fail. */
export function ProfileGate({ children }: Props) {
  const { t } = useTranslation(['navigation', 'common'])
  const dispatch = useAppDispatch()
  const { data: me, error, isError, refetch } = useSyncedPart('me')

  if (me) return <MeContext value={me}>{children}</MeContext>

  if (!isError) {
    return (
      <LaunchScreen>
        <ActivityIndicator
          accessible
          accessibilityLabel={t('loadingAccount')}
          color={brand.white}
        />
      </LaunchScreen>
    )
  }

  return (
    <LaunchScreen>
      <Text role="alert" align="center">
        {getErrorMessage(error)}
      </Text>
      <Button label={t('common:retry')} onPress={refetch} />
      {/* Unlike `signOut`, this keeps the attendance queue, because no warning has been shown. */}
      <Button
        variant="link"
        label={t('signOut')}
        onPress={() => dispatch(endSession('notStored'))}
      />
    </LaunchScreen>
  )
}
