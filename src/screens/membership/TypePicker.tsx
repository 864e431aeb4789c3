import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { MembershipManagement, MembershipTypeOption } from '../../api/generated'
import { RadioRow, type TagProps } from '../../components'
import { formatCurrency, joinDetails } from '../../formatting'

type Props = {
  management: MembershipManagement
  canSelectCurrent: boolean
  value: string | undefined
  onChange: (membershipTypeId: string) => void
}

export function TypePicker({ management, canSelectCurrent, value, onChange }: Props) {
  const { t } = useTranslation(['membership', 'family'])

  function getTags({ isCurrent, isTooSmall }: MembershipTypeOption): TagProps[] {
    if (isCurrent && !canSelectCurrent) return [{ label: t('types.current') }]
    return isTooSmall ? [{ label: t('types.tooSmall'), tone: 'warning' }] : []
  }

  return (
    <View role="radiogroup" aria-label={t('types.choose')}>
      {management.typeOptions.map((option) => (
        <RadioRow
          key={option.id}
          label={option.name}
          description={joinDetails(
            t(`types.${option.interval}`, {
              amount: formatCurrency(option.amountCents, management.currency),
            }),
            t('family:membership.size', { count: option.maxHouseholdSize }),
          )}
          tags={getTags(option)}
          selected={option.id === value}
          disabled={option.isTooSmall || (option.isCurrent && !canSelectCurrent)}
          onPress={() => onChange(option.id)}
        />
      ))}
    </View>
  )
}
