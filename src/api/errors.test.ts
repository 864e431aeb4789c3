import { act, renderHook } from '@testing-library/react-native'
import { useForm } from 'react-hook-form'

import { applyFieldErrors, getErrorMessage, type ResponseError } from './errors'

function createResponseError(fieldErrors?: Record<string, string>): ResponseError {
  return { kind: 'response', status: 422, code: 'invalid', message: 'Check the form.', fieldErrors }
}

function renderForm() {
  return renderHook(() => useForm({ defaultValues: { phone: '' } })).result.current
}

test.each([
  [createResponseError(), 'Check the form.'],
  [{ kind: 'timeout' }, 'This is taking longer than usual. Please try again.'],
  [new TypeError('x is undefined'), 'Something went wrong on our side. Please try again.'],
])('the message for %p is written for the member', (error, expected) => {
  expect(getErrorMessage(error)).toBe(expected)
})

test('a field error is set on the field of that name', () => {
  const form = renderForm()

  act(() => void applyFieldErrors(createResponseError({ phone: 'Enter a phone number.' }), form))

  expect(form.getFieldState('phone').error?.message).toBe('Enter a phone number.')
})

test('an error for a field that the form lacks is left to the caller', () => {
  expect(applyFieldErrors(createResponseError({ personId: 'Required.' }), renderForm())).toBe(false)
})
