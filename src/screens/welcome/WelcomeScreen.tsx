import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Logo } from '../../assets/artwork/Logo'
import { TrackArtwork } from '../../assets/artwork/TrackArtwork'
import { Button, Notice, Text } from '../../components'
import { useAppDispatch } from '../../redux/hooks'
import { signIn, type SignInResult } from '../../redux/session'
import { useRefetchTriggers } from '../../redux/useRefetchTriggers'
import { InverseTheme, spacing, useStyles, type Theme } from '../../theme'
import { BranchesSheet } from './BranchesSheet'

type Props = { hasSessionExpired: boolean }

export function WelcomeScreen({ hasSessionExpired }: Props) {
  const { t } = useTranslation('welcome')
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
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
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.screen}
      contentContainerStyle={[styles.scrollContent, { paddingBottom: insets.bottom }]}>
      <View style={[styles.spacer, { minHeight: insets.top }]}>
        <View style={styles.artwork}>
          <TrackArtwork />
        </View>
      </View>
      <InverseTheme>
        <View style={styles.content}>
          <Logo size={50} />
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
        </View>
      </InverseTheme>
      {areBranchesShown && <BranchesSheet onClose={() => setAreBranchesShown(false)} />}
    </ScrollView>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.header },
    scrollContent: { flexGrow: 1 },
    spacer: { flexGrow: 1 },
    // The lanes fill the upper part of the artwork, so at this height they end above the logo.
    artwork: { position: 'absolute', width: '100%', height: '170%' },
    content: { padding: spacing.xl },
    name: { marginTop: spacing.gutter, textTransform: 'uppercase' },
    tagline: { marginTop: spacing.sm, fontSize: 18, lineHeight: 25 },
    actions: { marginTop: spacing.xxl, gap: spacing.lg },
  })
}
