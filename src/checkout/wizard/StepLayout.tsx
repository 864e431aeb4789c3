import { StackActions, useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import {
  FormLock,
  Header,
  IconButton,
  Screen,
  ScrollContent,
  Text,
  useAnnouncement,
} from '../../components'
import { spacing } from '../../theme'
import { ExpiredHoldFooter } from './hold/ExpiredHoldFooter'
import { StepProgress } from './StepProgress'
import { useStepExit } from './useStepExit'
import type { Wizard } from './Wizard'

type Props = {
  wizard: Wizard
  title: string
  subtitle?: string
  /** Asks before the step is left. */
  hasChanges?: boolean
  /** True while the step's write is pending. It disables the content and keeps `footer`. */
  isLocked?: boolean
  /** A ScreenFooter. After the first step, an expired hold replaces it. */
  footer: ReactNode
  children: ReactNode
}

export function StepLayout(props: Props) {
  const { wizard, title, subtitle, hasChanges = false, isLocked = false, footer, children } = props
  const { checkout, step } = wizard
  const openPreviousStep = isLocked ? undefined : wizard.openPreviousStep
  const { t } = useTranslation('wizard')
  const navigation = useNavigation()
  const discardSheet = useStepExit(hasChanges && !isLocked, openPreviousStep)
  const hasExpiredHold = checkout?.step === 'participants' && step !== 'participants' && !isLocked
  useAnnouncement(title)

  const closeButton = (
    <IconButton
      icon="close"
      label={t('finishLater')}
      onPress={() => navigation.dispatch(StackActions.pop())}
    />
  )

  return (
    <Screen
      header={
        <Header
          title={t('title')}
          leading={openPreviousStep ? 'back' : 'close'}
          trailing={openPreviousStep && closeButton}
        />
      }>
      <ScrollContent>
        <View style={styles.heading}>
          <StepProgress wizard={wizard} isSaved={checkout !== null && !hasChanges} />
          <Text role="heading" variant="headline">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="bodySmall" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <FormLock isLocked={isLocked}>{children}</FormLock>
      </ScrollContent>
      {hasExpiredHold ? (
        <ExpiredHoldFooter checkout={checkout} write={wizard.itemsWrite} />
      ) : (
        footer
      )}
      {discardSheet}
    </Screen>
  )
}

const styles = StyleSheet.create({
  heading: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.xs,
  },
})
