import { fireEvent, screen } from '@testing-library/react-native'

export const CARD_NUMBER = '5555555555554444'
export const CARD_EXPIRY_YEAR = new Date().getFullYear() + 2

export async function fillCardForm({
  number = CARD_NUMBER,
  expiry = `08/${CARD_EXPIRY_YEAR % 100}`,
  securityCode = '123',
} = {}): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Card number'), number)
  fireEvent.changeText(screen.getByLabelText('Expiration date'), expiry)
  fireEvent.changeText(screen.getByLabelText('Security code'), securityCode)
}
