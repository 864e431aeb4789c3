import type { Scenario } from '../Scenario'
import { signInAsSample, signInWithoutData } from '../setUps'
import { closeSheet, openSheet, pressButton, pressControl, waitForText } from '../steps'

export const weeklyBookingScenarios: Scenario[] = [
  {
    name: 'weekly-sample',
    setUp: signInAsSample('householdHead', 'weekly-bookings'),
    views: [{ name: 'list', route: 'WeeklyBookings', requestPath: /^\/weekly-bookings$/ }],
  },
  {
    name: 'weekly-start',
    async setUp(data) {
      const { branch, head, ava } = await data.createFamily()
      const { id } = await data.createWeeklyClass({ branch, pausedPerson: ava })
      return { user: head, target: `classes/${id}` }
    },
    views: [
      { name: 'class', steps: [pressButton('Add Power Cycle to favorites')] },
      { name: 'sheet', steps: [openSheet(/Add someone every/)] },
      { name: 'started', steps: [pressButton(/^Book every/), waitForText('Your bookings')] },
      {
        name: 'skipped-and-paused',
        steps: [
          pressButton(/Dana, every/),
          (page) =>
            page
              .getByRole('button', { name: /^Skip: / })
              .nth(1)
              .click(),
          waitForText('Skipped'),
        ],
      },
      { name: 'skip-booked', steps: [openSheet(/^Skip: /)] },
      { name: 'stop', steps: [closeSheet, openSheet(/^Stop booking: .*Dana/)] },
    ],
  },
  {
    name: 'book-again',
    async setUp(data) {
      const { branch, head, dana, ava, theo } = await data.createFamily()
      await data.createWeeklyClass({ branch, pastParticipant: dana })
      const yoga = await data.createClass({ branch, title: 'Family Yoga' })
      await data.createRegistration({ offering: yoga, persons: [theo], status: 'waitlisted' })
      await data.createRegistration({ offering: yoga, persons: [ava] })
      await data.createRegistration({ offering: yoga, persons: [dana] })
      const carnival = await data.createEvent({
        branch,
        title: 'Spring Carnival',
        startsIn: 'P60D',
      })
      await data.createRegistration({ offering: carnival, persons: [ava, theo] })
      return { user: head, target: '' }
    },
    views: [
      { name: 'home', steps: [waitForText('Book again')] },
      { name: 'sheet', steps: [openSheet(/^Book: Power Cycle/)] },
      { name: 'weekly', steps: [pressControl('switch', /^Book every/)] },
    ],
  },
  {
    name: 'empty-weekly-bookings',
    setUp: signInWithoutData('weekly-bookings'),
    views: [
      { name: 'list' },
      {
        name: 'favorites',
        steps: [pressButton('Browse classes'), pressControl('checkbox', 'Favorites')],
      },
    ],
  },
]
