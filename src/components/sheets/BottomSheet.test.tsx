import { fireEvent, render, screen } from '@testing-library/react-native'
import type { ReactNode } from 'react'
import { BottomSheet } from '..'

type Props = { title: string; visible?: boolean; onClose?: () => void; children?: ReactNode }

function Sheet({ title, visible = true, onClose = jest.fn(), children }: Props) {
  return (
    <BottomSheet title={title} visible={visible} onClose={onClose}>
      {children}
    </BottomSheet>
  )
}

function SiblingSheets({ isSecondVisible }: { isSecondVisible: boolean }) {
  return (
    <>
      <Sheet title="First" />
      <Sheet title="Second" visible={isSecondVisible} />
    </>
  )
}

test("Android's back button closes the sheet", async () => {
  const onClose = jest.fn()
  render(<Sheet title="Filters" onClose={onClose} />)

  fireEvent(await screen.findByText('Filters'), 'requestClose')

  expect(onClose).toHaveBeenCalledTimes(1)
})

test('only the last of two sibling sheets is presented', async () => {
  render(<SiblingSheets isSecondVisible />)

  await screen.findByText('Second')

  expect(screen.queryByText('First')).toBeNull()
})

test('a sheet is presented again when its sibling closes', async () => {
  render(<SiblingSheets isSecondVisible />)
  await screen.findByText('Second')

  screen.rerender(<SiblingSheets isSecondVisible={false} />)

  expect(await screen.findByText('First')).toBeOnTheScreen()
})

test('a nested sheet leaves its parent presented', async () => {
  render(
    <Sheet title="Parent">
      <Sheet title="Child" />
    </Sheet>,
  )

  await screen.findByText('Child')

  expect(screen.getByText('Parent')).toBeOnTheScreen()
})
