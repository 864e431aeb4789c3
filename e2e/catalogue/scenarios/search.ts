import type { Scenario, Step } from '../Scenario'
import { signInAsSample } from '../setUps'
import { goBack, pressButton, pressControl, waitForText } from '../steps'

function searchFor(text: string): Step {
  return async (page) => {
    const request = page.waitForRequest(new RegExp(`/search\\?query=${text}`))
    await page.getByRole('searchbox').fill(text)
    await request
  }
}

export const searchScenarios: Scenario[] = [
  {
    name: 'search',
    setUp: signInAsSample('householdHead', 'book/events'),
    views: [
      { name: 'start', steps: [pressButton('Search'), waitForText('Browse by category')] },
      { name: 'results', route: 'Search', steps: [searchFor('swim')], requestPath: /^\/search$/ },
      { name: 'classes', steps: [searchFor('yoga'), pressControl('radio', 'Classes')] },
      { name: 'no-events', steps: [pressControl('radio', 'Events')] },
      { name: 'spaces', steps: [searchFor('pool'), pressControl('radio', 'Spaces')] },
      { name: 'space', steps: [pressButton(/^Warm Water Pool/), waitForText('All hours')] },
      { name: 'no-results', steps: [goBack, searchFor('curling'), waitForText(/Nothing matches/)] },
    ],
  },
]
