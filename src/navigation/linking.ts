import type { LinkingOptions } from '@react-navigation/native'

import type { DrawerParams } from './params'

export type AppLinkingOptions = LinkingOptions<DrawerParams>

/** Maps the path of a `fieldhouse://` link, a notification or a menu entry to its screen. */
export const linking: AppLinkingOptions = {
  prefixes: ['fieldhouse://'],
  // The auth browser consumes the sign-in redirect.
  filter: (url) => !url.startsWith('fieldhouse://auth/'),
  config: {
    screens: {
      Main: {
        // Mounts Tabs under a screen that a cold start deep-links to, so that Back leads to Home.
        initialRouteName: 'Tabs',
        screens: {
          Tabs: {
            screens: {
              HomeTab: { screens: { Home: '' } },
              ScheduleTab: { screens: { Schedule: 'schedule/:segment?' } },
              BookTab: { screens: { Book: 'book/:segment?' } },
              FamilyTab: {
                initialRouteName: 'Family',
                screens: { Family: 'family', Person: 'family/:personId' },
              },
              FinancialsTab: { screens: { Financials: 'financials' } },
            },
          },
          ClassDetail: 'classes/:classId',
          WeeklyBookings: 'weekly-bookings',
          ProgramDetail: 'programs/:programId',
          ProgramGroup: 'program-groups/:groupId',
          Search: 'search',
          EventDetail: 'events/:eventId',
          Checkout: 'registrations/:registrationId/checkout',
          Space: 'spaces/:spaceId',
          Autopay: 'autopay',
          Documents: 'documents',
          InvoiceDetail: 'invoices/:invoiceId',
          Notifications: 'notifications',
          BranchUpdates: 'updates',
          BranchUpdate: 'updates/:updateId',
          Closure: 'closures/:closureId',
          Branch: 'branches/:branchId?',
          ContactBranch: 'contact',
          Settings: 'settings',
          Account: 'settings/account',
          NotificationSettings: 'settings/notifications',
          DataDeletion: 'settings/data-deletion',
          RegistrationDetail: 'registrations/:registrationId',
          Tickets: 'registrations/:registrationId/tickets',
          ParticipantDay: 'registrations/:registrationId/days/:personId/:sessionId?',
          UpcomingTickets: 'tickets',
          MemberCards: 'member-cards',
          Membership: 'membership',
          CalendarSubscription: 'calendar-sync',
          Incidents: 'incidents',
          IncidentReport: 'incidents/new',
          IncidentDetail: 'incidents/:incidentId',
          GuardianSummary: 'guardian-summaries/:summaryId',
          Tasks: 'tasks',
          TaskDetail: 'tasks/:taskId',
          ScannerEvents: 'scanner',
          CardScanner: 'card-scanner',
          Scanner: 'scanner/:eventId',
          Attendance: 'attendance',
          Roster: 'attendance/:sessionId',
          SafetySheet: 'attendance/:sessionId/:personId',
        },
      },
    },
  },
}
