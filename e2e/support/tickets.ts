import type { Family } from './generated'
import type { TestData } from './TestData'

type Registration = { id: string; tickets: { personId: string; code: string }[] }

/** Buys one Family Movie Night ticket each for Dana and Ava through the API. */
export async function purchaseTickets(data: TestData, { branch, head, dana, ava }: Family) {
  const event = await data.createEvent({ branch, priceCents: 500 })
  const card = await data.createCard({ user: head })
  const [{ id }] = await data.sendAs<Registration[]>(head, 'POST /registrations', {
    refId: event.id,
    participants: [{ personId: dana.id }, { personId: ava.id }],
  })
  await data.sendAs(head, `POST /registrations/${id}/checkout`, {
    cardId: card.id,
    expectedTotalCents: 1000,
  })

  const { tickets } = await data.sendAs<Registration>(head, `GET /registrations/${id}`)
  const codes = Object.fromEntries(tickets.map(({ personId, code }) => [personId, code]))
  return { registrationId: id, codes: { dana: codes[dana.id], ava: codes[ava.id] } }
}
