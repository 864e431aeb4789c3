import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { TimeOfDay } from '../../api/generated'
import { MultiOptionGroup } from '../../components'
import { joinDetails } from '../../formatting'
import type { Filter } from '../../offerings/list/Filter'
import { formatWeekday, formatWeekdays } from '../../offerings/scheduleText'

type WeeklyTimeParams = { weekday: number[]; timeOfDay: TimeOfDay[] }

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7]
const TIMES_OF_DAY: TimeOfDay[] = ['morning', 'afternoon', 'evening']
const DEFAULT_PARAMS: WeeklyTimeParams = { weekday: [], timeOfDay: [] }

export function useWeeklyTimeFilter(): Filter<WeeklyTimeParams> {
  const { t } = useTranslation('programs')
  const [params, setParams] = useState(DEFAULT_PARAMS)
  const { weekday, timeOfDay } = params
  const valueLabel = joinDetails(
    formatWeekdays(WEEKDAYS.filter((value) => weekday.includes(value))),
    TIMES_OF_DAY.filter((value) => timeOfDay.includes(value))
      .map((value) => t(`days.${value}`))
      .join(', '),
  )

  return {
    title: t('days.title'),
    valueLabel: valueLabel || undefined,
    isDefault: weekday.length === 0 && timeOfDay.length === 0,
    params,
    resetValue: () => setParams(DEFAULT_PARAMS),
    controls: (
      <>
        <MultiOptionGroup
          label={t('days.weekdays')}
          options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }))}
          values={weekday}
          onChange={(values) => setParams({ ...params, weekday: values })}
        />
        <MultiOptionGroup
          label={t('days.timeOfDay')}
          options={TIMES_OF_DAY.map((value) => ({ value, label: t(`days.${value}`) }))}
          values={timeOfDay}
          onChange={(values) => setParams({ ...params, timeOfDay: values })}
        />
      </>
    ),
  }
}
