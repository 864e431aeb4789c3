import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button, Notice, Text, TrackScreen } from '../../components'
import { useAppDispatch } from '../../redux/hooks'
import { signIn, type SignInResult } from '../../redux/session'
import { useRefetchTriggers } from '../../redux/useRefetchTriggers'
import { spacing } from '../../theme'
import { BranchesSheet } from './BranchesSheet'

type Props = { hasSessionExpired: boolean }

export function WelcomeScreen({ hasSessionExpired }: Props) {
  const { t } = useTranslation('welcome')
  const dispatch = useAppDispatch()
  const [status, setStatus] = useState<'idle' | 'pending' | SignInResult>('idle')
  const [areBranchesShown, setAreBranchesShown] = useState(false)
  const hasFailed = status === 'rejected' || status === 'unreachable'
  // OfflineSync does this only while signed in.
  useRefetchTriggers()

  async function startSignIn() {
    setStatus('pending')
    setStatus(await dispatch(signIn()))
  }

  return (
    <>
      <TrackScreen>
        <Text role="heading" variant="display" maxFontSizeMultiplier={1} style={styles.name}>
          {t('appName')}
        </Text>
        <Text color="textSecondary" style={styles.tagline}>
          {t('tagline')}
        </Text>
        <View style={styles.actions}>
          {hasSessionExpired && status === 'idle' && (
            <Notice tone="warning" message={t('expired')} />
          )}
          {hasFailed && <Notice tone="error" message={t(status)} />}
          <Button
            variant="inverse"
            label={t(hasFailed ? 'retry' : 'signIn')}
            loading={status === 'pending'}
            onPress={startSignIn}
          />
          <Button
            variant="outline"
            label={t('branches.action')}
            onPress={() => setAreBranchesShown(true)}
          />
          <Text variant="bodySmall" color="textSecondary" align="center">
            {t('noAccount')}
          </Text>
        </View>
      </TrackScreen>
      {areBranchesShown && <BranchesSheet onClose={() => setAreBranchesShown(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  name: { marginTop: spacing.gutter, textTransform: 'uppercase' },
  tagline: { marginTop: spacing.sm, fontSize: 18, lineHeight: 25 },
  actions: { marginTop: spacing.xxl, gap: spacing.lg },
})
