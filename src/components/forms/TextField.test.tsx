import { render, screen } from '@testing-library/react-native'
import { useForm } from 'react-hook-form'
import { DeviceEventEmitter, TextInput } from 'react-native'
import { ScrollIntoViewContext } from '../layout/ScrollIntoViewContext'
import { TextField } from './TextField'

function NotesField() {
  const { control } = useForm()
  return <TextField multiline control={control} name="notes" label="Notes" />
}

function renderNotesField({ isFocused }: { isFocused: boolean }) {
  const scrollIntoView = jest.fn()
  render(
    <ScrollIntoViewContext value={scrollIntoView}>
      <NotesField />
    </ScrollIntoViewContext>,
  )
  screen.UNSAFE_getByType(TextInput).instance.isFocused.mockReturnValue(isFocused)
  return scrollIntoView
}

function showKeyboard() {
  DeviceEventEmitter.emit('keyboardDidShow', {})
}

test('a focused multiline field scrolls into view when the keyboard opens', () => {
  const scrollIntoView = renderNotesField({ isFocused: true })

  showKeyboard()

  expect(scrollIntoView).toHaveBeenCalledTimes(1)
})

test('a multiline field does not scroll when the keyboard opens for another field', () => {
  const scrollIntoView = renderNotesField({ isFocused: false })

  showKeyboard()

  expect(scrollIntoView).not.toHaveBeenCalled()
})
