import type { Scenario, Step } from '../Scenario'
import { signInWithoutData } from '../setUps'
import { goBack, pressButton, pressControl } from '../steps'

function openMenuEntry(name: string | RegExp): Step[] {
  return [pressButton('Open menu'), pressButton(name)]
}

export const emptyScenarios: Scenario[] = [
  {
    name: 'empty-tabs',
    setUp: signInWithoutData(''),
    views: [
      { name: 'home' },
      { name: 'tickets', steps: [pressButton(/^Tickets/)] },
      { name: 'schedule', steps: [goBack, pressControl('tab', 'Schedule')] },
      { name: 'registrations', steps: [pressControl('tab', 'My registrations')] },
      { name: 'classes', steps: [pressControl('tab', 'Book')] },
      { name: 'programs', steps: [pressControl('tab', 'Programs')] },
      { name: 'events', steps: [pressControl('tab', 'Events')] },
      { name: 'rentals', steps: [pressControl('tab', 'Rentals')] },
      { name: 'invoices', steps: [pressControl('tab', 'Financials')] },
      { name: 'payments', steps: [pressControl('tab', 'Payments')] },
      { name: 'cards', steps: [pressControl('tab', 'Cards')] },
    ],
  },
  {
    name: 'empty-menu',
    setUp: signInWithoutData('family'),
    views: [
      { name: 'notifications', steps: openMenuEntry(/^Notifications/) },
      { name: 'updates', steps: [goBack, ...openMenuEntry('Branch updates')] },
      { name: 'attendance', steps: [goBack, ...openMenuEntry('Attendance')] },
      { name: 'incidents', steps: [goBack, ...openMenuEntry('Incidents')] },
      { name: 'tasks', steps: [goBack, ...openMenuEntry('Tasks')] },
      { name: 'scanner', steps: [goBack, ...openMenuEntry(/^Scan$/)] },
    ],
  },
  {
    name: 'single-member',
    setUp: signInWithoutData('family'),
    views: [
      { name: 'family' },
      { name: 'member-card', steps: openMenuEntry('Member cards') },
      { name: 'person', steps: [goBack, pressButton(/You/)] },
      { name: 'contacts', steps: [pressButton(/^Emergency contacts/)] },
      { name: 'immunizations', steps: [goBack, pressButton(/^Immunizations/)] },
    ],
  },
]
