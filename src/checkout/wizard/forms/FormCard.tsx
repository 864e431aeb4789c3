import { useContext, useEffect, useRef, type ComponentRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Icon, Text, Touchable } from '../../../components'
import { ScrollIntoViewContext } from '../../../components/layout/ScrollIntoViewContext'
import { formatDate } from '../../../formatting'
import type { RequiredForm } from '../../forms/requiredForms'
import { radii, spacing, useStyles, type Theme } from '../../../theme'

const APPEARANCES = {
  signed: { icon: 'check-circle', color: 'success' },
  unsigned: { icon: 'file-sign', color: 'link' },
  highlighted: { icon: 'alert-circle', color: 'error' },
} as const

type Props = {
  requiredForm: RequiredForm
  timeZone: string
  isHighlighted: boolean
  /** The card scrolls into view whenever this changes to a positive number. */
  scrollRequestCount: number
  onPress: () => void
}

export function FormCard(props: Props) {
  const { requiredForm, timeZone, isHighlighted, scrollRequestCount, onPress } = props
  const { title, signature } = requiredForm.form
  const { t } = useTranslation('wizard')
  const styles = useStyles(createStyles)
  const scrollIntoView = useContext(ScrollIntoViewContext)
  const containerRef = useRef<ComponentRef<typeof View>>(null)

  useEffect(() => {
    if (scrollRequestCount > 0 && containerRef.current) scrollIntoView?.(containerRef.current)
  }, [scrollIntoView, scrollRequestCount])

  const unsignedState = isHighlighted ? 'highlighted' : 'unsigned'
  const { icon, color } = APPEARANCES[signature ? 'signed' : unsignedState]
  const status = signature
    ? t('forms.signed', {
        name: signature.signedName,
        date: formatDate(signature.signedAt, timeZone, 'medium'),
      })
    : t(`forms.${unsignedState}`)

  return (
    <View ref={containerRef} collapsable={false}>
      <Touchable
        aria-label={t('forms.cardLabel', {
          title,
          name: requiredForm.participant.firstName,
          status,
        })}
        onPress={onPress}
        style={[styles.card, isHighlighted && styles.highlighted]}>
        <Icon name={icon} color={color} />
        <View style={styles.content}>
          <Text variant="bodyMedium">{title}</Text>
          <Text variant="caption" color={signature ? 'textSecondary' : color}>
            {status}
          </Text>
        </View>
        <Icon name="chevron-right" size={22} color="textSecondary" />
      </Touchable>
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.card,
    },
    highlighted: { borderColor: colors.error, backgroundColor: colors.errorContainer },
    content: { flex: 1, gap: spacing.xxs },
  })
}
