import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { SpaceDetail } from '../../api/generated'
import { requestLimits } from '../../api/generatedLimits'
import { Checkbox, SectionHeader, TextField, toggleValue } from '../../components'
import { formatPrice } from '../../formatting'
import { spacing } from '../../theme'
import type { RentalFormValues } from './useRentalRequest'

type Props = { control: Control<RentalFormValues>; space: SpaceDetail }

/** The purpose, the headcount and the extras. */
export function RentalFields({ control, space }: Props) {
  const { t } = useTranslation('rentals')
  const { field: extrasField } = useController({ control, name: 'extraIds' })
  const headcountMessage = t('form.headcountInvalid', { max: space.maxHeadcount })
  return (
    <>
      <View style={styles.fields}>
        <TextField
          control={control}
          name="purpose"
          label={t('form.purpose')}
          hint={t('form.purposeHint')}
          required={t('form.purposeRequired')}
          maxLength={requestLimits.RentalCreate.purpose.maxLength}
          returnKeyType="done"
        />
        <TextField
          control={control}
          name="headcount"
          label={t('form.headcount')}
          hint={t('maxHeadcount', { count: space.maxHeadcount })}
          required={headcountMessage}
          rules={{
            pattern: { value: /^\s*\d+\s*$/, message: headcountMessage },
            min: { value: 1, message: headcountMessage },
            max: { value: space.maxHeadcount, message: headcountMessage },
          }}
          inputMode="numeric"
          returnKeyType="done"
        />
      </View>
      {space.extras.length > 0 && <SectionHeader title={t('form.extras')} />}
      {space.extras.map((extra) => (
        <Checkbox
          key={extra.id}
          label={extra.name}
          value={formatPrice(extra.priceCents, space.branch.currency)}
          checked={extrasField.value.includes(extra.id)}
          onChange={() => extrasField.onChange(toggleValue(extrasField.value, extra.id))}
        />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
})
