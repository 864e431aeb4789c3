import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'

import type { DateTimePickerProps } from '../PlatformServices'
import { AndroidDateTimePicker } from './AndroidDateTimePicker'
import { IosDateTimePicker } from './IosDateTimePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))

const SELECTED_DATE = new Date(2016, 2, 9)
const CHANGE_EVENT = { nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 0 } }

const props: DateTimePickerProps = {
  mode: 'date',
  value: new Date(2020, 0, 1),
  title: 'Date of birth',
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
}

beforeEach(() => jest.clearAllMocks())

describe('IosDateTimePicker', () => {
  function selectDate() {
    fireEvent(screen.getByTestId('date-time-wheels'), 'valueChange', CHANGE_EVENT, SELECTED_DATE)
  }

  test('confirms the selected date', () => {
    render(<IosDateTimePicker {...props} />)

    selectDate()
    fireEvent.press(screen.getByRole('button', { name: 'Done' }))

    expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE)
  })

  test('discards the selection on Cancel', () => {
    render(<IosDateTimePicker {...props} />)

    selectDate()
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }))

    expect(props.onCancel).toHaveBeenCalledTimes(1)
    expect(props.onConfirm).not.toHaveBeenCalled()
  })
})

describe('AndroidDateTimePicker', () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0]

  test('confirms the selected date', () => {
    render(<AndroidDateTimePicker {...props} />)

    getDialogOptions().onValueChange?.(CHANGE_EVENT, SELECTED_DATE)

    expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE)
  })

  test('cancels when the dialog is dismissed', () => {
    render(<AndroidDateTimePicker {...props} />)

    getDialogOptions().onDismiss?.()

    expect(props.onCancel).toHaveBeenCalledTimes(1)
  })

  test('cancels when the dialog cannot open', () => {
    render(<AndroidDateTimePicker {...props} />)

    getDialogOptions().onError?.(new Error('no current activity'))

    expect(props.onCancel).toHaveBeenCalledTimes(1)
  })

  test('does not reopen the dialog on a re-render', () => {
    render(<AndroidDateTimePicker {...props} />)

    screen.rerender(<AndroidDateTimePicker {...props} value={SELECTED_DATE} onCancel={jest.fn()} />)

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
  })
})
