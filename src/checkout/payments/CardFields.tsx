import { useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { requestLimits } from '../../api/generatedLimits'
import { CheckboxField, Icon, Text, TextField } from '../../components'
import { spacing, useIsCompactLayout } from '../../theme'
import {
  detectCardType,
  formatCardNumber,
  formatExpiry,
  formatSecurityCode,
  isValidCardNumber,
  isValidExpiry,
  isValidSecurityCode,
} from './cardInput'
import type { CardFormValues } from './useCardForm'

type Props = { control: Control<CardFormValues>; hasSaveOption?: boolean }

export function CardFields({ control, hasSaveOption }: Props) {
  const { t } = useTranslation('payment')
  const isCompact = useIsCompactLayout()
  const cardType = detectCardType(useWatch({ control, name: 'number' }))
  return (
    <View style={styles.fields}>
      <TextField
        control={control}
        name="number"
        label={t('form.number')}
        hint={cardType?.niceType ?? t('form.numberHint')}
        required={t('form.numberRequired')}
        rules={{ validate: (number) => isValidCardNumber(number) || t('form.numberInvalid') }}
        formatText={formatCardNumber}
        autoComplete="cc-number"
        inputMode="numeric"
      />
      <View style={isCompact ? styles.fields : styles.row}>
        <View style={!isCompact && styles.column}>
          <TextField
            control={control}
            name="expiry"
            label={t('form.expiry')}
            placeholder={t('form.expiryPlaceholder')}
            required={t('form.expiryRequired')}
            rules={{ validate: (expiry) => isValidExpiry(expiry) || t('form.expiryInvalid') }}
            formatText={formatExpiry}
            autoComplete="cc-exp"
            inputMode="numeric"
          />
        </View>
        <View style={!isCompact && styles.column}>
          <TextField
            control={control}
            name="securityCode"
            label={t('form.securityCode')}
            placeholder={cardType?.code.name}
            rules={{
              validate: (securityCode, { number }) =>
                isValidSecurityCode(securityCode, number) ||
                t('form.securityCodeInvalid', { length: cardType?.code.size ?? 3 }),
            }}
            formatText={formatSecurityCode}
            autoComplete="cc-csc"
            inputMode="numeric"
          />
        </View>
      </View>
      <TextField
        control={control}
        name="postalCode"
        label={t('form.postalCode')}
        maxLength={requestLimits.CardCreate.postalCode.maxLength}
        autoCapitalize="characters"
        autoComplete="postal-code"
        autoCorrect={false}
        returnKeyType="done"
      />
      {hasSaveOption && (
        <CheckboxField control={control} name="shouldSave" label={t('form.save')} />
      )}
      <View style={styles.note}>
        <Icon name="lock-outline" size={16} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.column}>
          {t('form.securityNote')}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  note: { flexDirection: 'row', gap: spacing.sm },
})
