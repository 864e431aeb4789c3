import moment from 'moment'
import { useState } from 'react'
import type { FieldPath, FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  CALENDAR_DATE_FORMAT,
  CLOCK_TIME_FORMAT,
  formatCalendarDate,
  formatClockTime,
  type CalendarDate,
} from '../../formatting'
import { usePlatformServices } from '../../platform/PlatformServicesContext'
import { spacing } from '../../theme'
import { IconButton } from '../core/IconButton'
import { FieldFrame } from './FieldFrame'
import { PickerButton } from './PickerButton'
import { useFieldController, type FieldProps } from './useFieldController'

const MODES = {
  date: {
    valueFormat: CALENDAR_DATE_FORMAT,
    formatValue: formatCalendarDate,
    icon: 'calendar-blank-outline',
    placeholderKey: 'form.chooseDate',
  },
  time: {
    valueFormat: CLOCK_TIME_FORMAT,
    formatValue: formatClockTime,
    icon: 'clock-outline',
    placeholderKey: 'form.chooseTime',
  },
} as const

type Props<Values extends FieldValues, Name extends FieldPath<Values>> = FieldProps<
  Values,
  Name
> & {
  mode: keyof typeof MODES
  minDate?: CalendarDate
  maxDate?: CalendarDate
}

/** Holds `YYYY-MM-DD` or `HH:mm`, or an empty string, so the device's zone never shifts a value. */
export function DateTimeField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: Props<Values, Name>,
) {
  const { mode, label, hint, required, minDate, maxDate } = props
  const { t } = useTranslation('common')
  const { DateTimePicker } = usePlatformServices()
  const { field, error, containerRef } = useFieldController(props)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const { valueFormat, formatValue, icon, placeholderKey } = MODES[mode]
  const value: string = field.value ?? ''

  function confirmValue(date: Date) {
    setIsPickerOpen(false)
    field.onChange(moment(date).format(valueFormat))
  }

  return (
    <FieldFrame ref={containerRef} label={label} hint={hint} error={error}>
      <View style={styles.row}>
        <PickerButton
          label={label}
          value={value && formatValue(value)}
          placeholder={t(placeholderKey)}
          icon={icon}
          invalid={error !== undefined}
          onPress={() => setIsPickerOpen(true)}
        />
        {!required && value !== '' && (
          <IconButton
            icon="close"
            label={t('form.clearField', { label })}
            onPress={() => field.onChange('')}
          />
        )}
      </View>
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={value ? moment(value, valueFormat).toDate() : new Date()}
          minimumDate={minDate ? moment(minDate).toDate() : undefined}
          maximumDate={maxDate ? moment(maxDate).endOf('day').toDate() : undefined}
          confirmLabel={t('done')}
          cancelLabel={t('cancel')}
          onConfirm={confirmValue}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
})
