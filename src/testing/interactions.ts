import { act, fireEvent, screen } from '@testing-library/react-native'

import { createPickedFile } from './fakePlatformServices'
import type { TestRuntime } from './runtime'

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name })
  await act(async () => {
    fireEvent.press(button)
  })
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}

export async function pickDate(label: RegExp, date: string): Promise<void> {
  await pressButton(label)
  fireEvent.changeText(screen.getByTestId('date-time-input'), `${date}T00:00`)
}

export async function attachPhoto({ imagePicker }: TestRuntime['services']): Promise<void> {
  const file = createPickedFile()
  imagePicker.takePhoto.mockResolvedValue({ status: 'picked', file })
  await pressButton('Camera')
  await screen.findByText(file.name)
}
