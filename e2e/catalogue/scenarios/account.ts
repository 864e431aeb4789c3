import type { Scenario } from '../Scenario'
import { signInAsSample } from '../setUps'
import {
  closeSheet,
  fillField,
  goBack,
  openSheet,
  pressButton,
  waitForSheetToClose,
  waitForText,
} from '../steps'

export const accountScenarios: Scenario[] = [
  {
    name: 'welcome',
    setUp: async () => ({ target: '' }),
    views: [
      { name: 'signed-out' },
      { name: 'branches', steps: [openSheet('Find a branch')], requestPath: /^\/branches$/ },
    ],
  },
  {
    name: 'home',
    setUp: signInAsSample('householdHead', ''),
    views: [
      // The first launch mounts the navigator only when it has the account.
      { name: 'launch', requestPath: /^\/sync$/ },
      { name: 'member', route: 'Home' },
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
    name: 'account',
    setUp: async (data) => ({ user: (await data.createFamily()).head, target: 'settings/account' }),
    views: [
      { name: 'details', route: 'Account', requestPath: /^\/me\/account$/ },
      { name: 'photo', steps: [openSheet(/^Add a photo/)] },
      { name: 'phone', steps: [closeSheet, openSheet(/^Phone/)] },
      { name: 'other-devices', steps: [closeSheet, openSheet(/^Sign out other devices/)] },
      { name: 'email', steps: [closeSheet, openSheet(/^Email/)] },
      {
        name: 'email-pending',
        steps: [
          fillField('New email', 'dana@example.com'),
          pressButton('Send link'),
          waitForSheetToClose,
          waitForText('Confirm your new email'),
        ],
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
