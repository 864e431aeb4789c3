import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useMe } from '../../api/MeContext'
import { DateTimeField, OptionGroup } from '../../components'
import { formatCalendarDate, getToday } from '../../formatting'
import { DATE_PRESETS, getPresetRange, type DateRange } from './datePresets'
import type { Filter } from './Filter'

export function useDateFilter(): Filter<Partial<DateRange>> {
  const { t } = useTranslation('offerings')
  const today = getToday(useMe().homeBranch.timezone)
  const defaultRange = getPresetRange('any', today)
  const { control, reset, watch } = useForm({ defaultValues: defaultRange })
  const { dateFrom, dateTo } = watch()
  const selectedPreset = DATE_PRESETS.find((preset) => {
    const range = getPresetRange(preset, today)
    return range.dateFrom === dateFrom && range.dateTo === dateTo
  })

  function getValueLabel(): string | undefined {
    if (selectedPreset === 'any') return undefined
    if (selectedPreset) return t(`dates.${selectedPreset}`)
    if (!dateTo) return t('dates.fromDate', { date: formatCalendarDate(dateFrom, 'short') })
    if (!dateFrom) return t('dates.untilDate', { date: formatCalendarDate(dateTo, 'short') })
    return `${formatCalendarDate(dateFrom, 'short')} – ${formatCalendarDate(dateTo, 'short')}`
  }

  return {
    title: t('dates.title'),
    valueLabel: getValueLabel(),
    isDefault: selectedPreset === 'any',
    params: { dateFrom: dateFrom || undefined, dateTo: dateTo || undefined },
    resetValue: () => reset(defaultRange),
    controls: (
      <>
        <OptionGroup
          hideLabel
          label={t('dates.title')}
          options={DATE_PRESETS.map((value) => ({ value, label: t(`dates.${value}`) }))}
          value={selectedPreset}
          onChange={(preset = 'any') => reset(getPresetRange(preset, today))}
        />
        <DateTimeField
          control={control}
          name="dateFrom"
          mode="date"
          label={t('dates.from')}
          maxDate={dateTo}
        />
        <DateTimeField
          control={control}
          name="dateTo"
          mode="date"
          label={t('dates.until')}
          minDate={dateFrom || today}
        />
      </>
    ),
  }
}
