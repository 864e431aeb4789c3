import type { Scenario } from '../Scenario'
import { signInAsSample } from '../setUps'
import { closeSheet, goBack, openSheet, pressButton } from '../steps'

export const accountScenarios: Scenario[] = [
  { name: 'welcome', setUp: async () => ({ target: '' }), views: [{ name: 'signed-out' }] },
  {
    name: 'home',
    setUp: signInAsSample('householdHead', ''),
    views: [
      { name: 'member', route: 'Home', requestPath: /^\/(schedule|updates|balance)$/ },
      { name: 'member-cards', route: 'MemberCards', steps: [pressButton(/^Check in/)] },
      {
        name: 'notifications',
        route: 'Notifications',
        steps: [goBack, pressButton(/^Notifications/)],
        requestPath: /^\/notifications$/,
      },
      { name: 'menu', steps: [goBack, pressButton('Open menu')] },
    ],
  },
  {
    name: 'updates',
    setUp: signInAsSample('householdHead', 'updates'),
    views: [
      { name: 'list', route: 'BranchUpdates', requestPath: /^\/updates$/ },
      {
        name: 'detail',
        route: 'BranchUpdate',
        steps: [pressButton(/Lap pool opens early/)],
        requestPath: /^\/updates\//,
      },
      { name: 'contact', route: 'ContactBranch', steps: [goBack, pressButton(/^Contact/)] },
    ],
  },
  {
    name: 'settings',
    setUp: signInAsSample('otherHouseholdHead', 'settings'),
    views: [
      { name: 'list', route: 'Settings' },
      { name: 'home-branch', steps: [openSheet(/^Home branch/)], requestPath: /^\/branches$/ },
      { name: 'language', steps: [closeSheet, openSheet(/^Language/)] },
      { name: 'appearance', steps: [closeSheet, openSheet(/^Appearance/)] },
      { name: 'sign-out', steps: [closeSheet, openSheet(/^Sign out/)] },
      {
        name: 'notifications',
        route: 'NotificationSettings',
        steps: [closeSheet, pressButton(/^Notifications/)],
        requestPath: /^\/notification-preferences$/,
      },
    ],
  },
  {
    name: 'data-deletion-family',
    setUp: signInAsSample('householdHead', 'settings/data-deletion'),
    views: [{ name: 'blockers' }, { name: 'confirm', steps: [openSheet('Request data deletion')] }],
  },
  {
    name: 'data-deletion',
    setUp: signInAsSample('otherHouseholdHead', 'settings/data-deletion'),
    views: [
      { name: 'consequences', route: 'DataDeletion', requestPath: /^\/me\/deletion-request$/ },
      { name: 'confirm', steps: [openSheet('Request data deletion')] },
    ],
  },
]
