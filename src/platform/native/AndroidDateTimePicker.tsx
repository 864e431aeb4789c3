import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent } from 'react'

import type { DateTimePickerProps } from '../PlatformServices'

/** Opens the dialog once per mount: opening it again would discard the user's selection. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode } = props
  const confirmValue = useEffectEvent(props.onConfirm)
  const cancelDialog = useEffectEvent(props.onCancel)
  const getDialogOptions = useEffectEvent(() => ({
    value: props.value,
    minimumDate: props.minimumDate,
    maximumDate: props.maximumDate,
    positiveButton: { label: props.confirmLabel },
    negativeButton: { label: props.cancelLabel },
  }))

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode,
      onValueChange: (_event, value) => confirmValue(value),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    })
    return () => {
      DateTimePickerAndroid.dismiss(mode)
    }
  }, [mode])

  return null
}
