import type { Scenario, Step } from '../Scenario'
import { signInAsSample } from '../setUps'
import { closeSheet, openSheet, pressButton, waitForText } from '../steps'

// Late in the day, today has no classes left.
const selectTomorrow: Step = (page) => page.getByRole('radio').nth(1).click()

export const bookingScenarios: Scenario[] = [
  {
    name: 'classes',
    setUp: signInAsSample('householdHead', 'book/classes'),
    views: [
      { name: 'list', route: 'Book', requestPath: /^\/classes$/ },
      { name: 'tomorrow', steps: [selectTomorrow] },
      { name: 'filters', steps: [openSheet(/^Filters/)] },
      { name: 'month', steps: [closeSheet, pressButton(/show month$/)] },
    ],
  },
  {
    name: 'class',
    async setUp(data) {
      const { branch, head } = await data.createFamily()
      const { id } = await data.createClass({
        branch,
        space: await data.createSpace({ branch, name: 'Cycle Studio' }),
        description: 'Climbs and sprints set to music.',
        instructor: 'Jamal King',
        whatToBring: 'A full water bottle and a towel.',
        minAge: 14,
      })
      return { user: head, target: `classes/${id}` }
    },
    views: [
      { name: 'detail', route: 'ClassDetail', requestPath: /^\/classes\// },
      { name: 'book', steps: [openSheet('Book')], requestPath: /\/eligibility$/ },
      { name: 'booked', steps: [pressButton('Book for Dana'), waitForText('Your bookings')] },
      { name: 'cancel', steps: [openSheet('Cancel booking')] },
    ],
  },
  {
    name: 'programs',
    setUp: signInAsSample('householdHead', 'book/programs'),
    views: [
      { name: 'list', route: 'Book', requestPath: /^\/programs$/ },
      { name: 'branch-filter', steps: [openSheet(/^Branch/)], requestPath: /^\/branches$/ },
      { name: 'age-filter', steps: [closeSheet, openSheet('Age')] },
      { name: 'days-filter', steps: [closeSheet, openSheet('Days')] },
      { name: 'category-filter', steps: [closeSheet, openSheet('Category')] },
      { name: 'date-filter', steps: [closeSheet, openSheet('Dates')] },
      {
        name: 'detail',
        route: 'ProgramDetail',
        steps: [closeSheet, pressButton(/^Adult Volleyball League/)],
        requestPath: /^\/programs\//,
      },
    ],
  },
  {
    name: 'events',
    setUp: signInAsSample('householdHead', 'book/events'),
    views: [
      { name: 'list', route: 'Book', requestPath: /^\/events$/ },
      { name: 'price-filter', steps: [openSheet('Price')] },
      {
        name: 'detail',
        route: 'EventDetail',
        steps: [closeSheet, pressButton(/Family Movie Night/)],
        requestPath: /^\/events\//,
      },
    ],
  },
]
