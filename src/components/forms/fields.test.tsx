import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import type { ReactNode } from 'react'
import { useForm, type Control } from 'react-hook-form'
import { Button, CheckboxField, ChoiceField, DateTimeField, PhoneField, TextField } from '..'
import { createMe } from '../../testing/factories/users'
import { renderWithProviders } from '../../testing/renderWithProviders'

type RenderField = (fieldProps: { control: Control; name: string; label: string }) => ReactNode

async function renderForm(renderField: RenderField, me = createMe()) {
  const onSubmit = jest.fn()
  function Form() {
    const { control, handleSubmit } = useForm()
    return (
      <>
        {renderField({ control, name: 'answer', label: 'Answer' })}
        <Button label="Save" onPress={handleSubmit(({ answer }) => onSubmit(answer))} />
      </>
    )
  }
  await renderWithProviders(<Form />, { me })
  return onSubmit
}

function submitForm() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }))
}

test('a required text field rejects whitespace', async () => {
  await renderForm((props) => <TextField {...props} required />)

  fireEvent.changeText(screen.getByLabelText('Answer'), '   ')
  submitForm()

  expect(await screen.findByRole('alert')).toHaveTextContent('This field is required.')
})

test('the length limit counts an emoji as one character', async () => {
  const onSubmit = await renderForm((props) => <TextField {...props} maxLength={3} />)

  fireEvent.changeText(screen.getByLabelText('Answer'), '🥜🥜🥜')
  submitForm()

  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith('🥜🥜🥜'))
})

test('text past the length limit shows an error while typing', async () => {
  await renderForm((props) => <TextField {...props} maxLength={3} />)

  fireEvent.changeText(screen.getByLabelText('Answer'), 'nuts')

  expect(await screen.findByRole('alert')).toHaveTextContent('Use 3 characters or fewer.')
})

test('a custom validator runs alongside the built-in ones', async () => {
  await renderForm((props) => <TextField {...props} rules={{ validate: () => 'Not allowed.' }} />)

  submitForm()

  expect(await screen.findByRole('alert')).toHaveTextContent('Not allowed.')
})

test('a phone field rejects a number without an area code', async () => {
  await renderForm((props) => <PhoneField {...props} />)

  fireEvent.changeText(screen.getByLabelText('Answer'), '555-0142')
  submitForm()

  expect(await screen.findByRole('alert')).toHaveTextContent(/valid phone number/)
})

test('a phone field accepts a national number of the branch region', async () => {
  const me = createMe({ phoneRegion: 'ES' })
  const onSubmit = await renderForm((props) => <PhoneField {...props} />, me)

  fireEvent.changeText(screen.getByLabelText('Answer'), '612 34 56 78')
  submitForm()

  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith('612 34 56 78'))
})

test('a required choice accepts the answer false', async () => {
  const options = [{ value: false, label: 'No' }]
  const onSubmit = await renderForm((props) => (
    <ChoiceField {...props} required options={options} />
  ))

  fireEvent.press(screen.getByRole('radio', { name: 'No' }))
  submitForm()

  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith(false))
})

test('a required checkbox is invalid after it is unchecked', async () => {
  await renderForm((props) => <CheckboxField {...props} required="Sign the waiver." />)

  fireEvent.press(screen.getByRole('checkbox'))
  fireEvent.press(screen.getByRole('checkbox'))
  submitForm()

  expect(await screen.findByRole('alert')).toHaveTextContent('Sign the waiver.')
})

test.each(['2017-03-04T00:00', '2017-03-04T23:59'])(
  'a date picked at local time %s keeps its day',
  async (localTime) => {
    const onSubmit = await renderForm((props) => <DateTimeField {...props} mode="date" />)

    fireEvent.press(screen.getByRole('button', { name: 'Answer, Choose a date' }))
    fireEvent.changeText(screen.getByTestId('date-time-input'), localTime)
    submitForm()

    await waitFor(() => expect(onSubmit).toHaveBeenCalledWith('2017-03-04'))
  },
)
