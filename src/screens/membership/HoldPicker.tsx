import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { MembershipHold } from '../../api/generated'
import { OptionGroup } from '../../components'
import { formatCalendarDate } from '../../formatting'
import { spacing } from '../../theme'

export type HoldChoice = Pick<MembershipHold, 'startsOn' | 'monthCount'>

type Props = {
  /** The longest hold for each start date. */
  options: MembershipHold[]
  value: HoldChoice
  onChange: (value: HoldChoice) => void
}

export function HoldPicker({ options, value, onChange }: Props) {
  const { t } = useTranslation('membership')

  function getMaxMonthCount(startsOn: string): number {
    return options.find((option) => option.startsOn === startsOn)?.monthCount ?? 1
  }

  return (
    <View style={styles.groups}>
      <OptionGroup
        label={t('hold.start')}
        options={options.map(({ startsOn }) => ({
          value: startsOn,
          label: formatCalendarDate(startsOn, 'short'),
        }))}
        value={value.startsOn}
        onChange={(startsOn) =>
          onChange({ startsOn, monthCount: Math.min(value.monthCount, getMaxMonthCount(startsOn)) })
        }
      />
      <OptionGroup
        label={t('hold.length')}
        options={Array.from({ length: getMaxMonthCount(value.startsOn) }, (_, index) => ({
          value: index + 1,
          label: t('hold.months', { count: index + 1 }),
        }))}
        value={value.monthCount}
        onChange={(monthCount) => onChange({ ...value, monthCount })}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  groups: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
})
