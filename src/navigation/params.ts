import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native'

import type { RegistrationCreate, UnavailableItem } from '../api/generated'

/** An item that an order could not hold, with the request that joins its waitlist if it has one. */
export type RejectedItem = UnavailableItem & { waitlistItem?: RegistrationCreate }

/** Screens that cover the tab bar. Any screen can open them. */
export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined
  Checkout: {
    registrationId: string
    isNew?: boolean
    acceptsOffer?: boolean
    rejectedItems?: RejectedItem[]
  }
  CheckoutStart: { kind: 'program' | 'event'; offeringId: string; groupId?: string }
  ClassDetail: { classId: string }
  WeeklyBookings: undefined
  EventDetail: { eventId: string }
  ProgramDetail: { programId: string }
  ProgramGroup: { groupId: string }
  Search: undefined
  ContactForm: { personId: string; role: ContactRole; contactId?: string }
  Restrictions: { personId: string }
  RestrictionForm: { personId: string }
  GuardianSummary: { summaryId: string }
  HealthForm: { personId: string; section: 'allergies' | 'medications' | 'conditions' }
  ImmunizationForm: { personId: string; immunizationId?: string }
  Autopay: undefined
  Documents: undefined
  InvoiceDetail: { invoiceId: string }
  Notifications: undefined
  BranchUpdates: undefined
  BranchUpdate: { updateId: string }
  Closure: { closureId: string }
  /** Without `branchId`, the home branch. The space with `spaceId` is listed first. */
  Branch: { branchId?: string; spaceId?: string } | undefined
  ContactBranch: undefined
  Settings: undefined
  Account: undefined
  NotificationSettings: undefined
  DataDeletion: undefined
  PersonForm: { personId?: string }
  RegistrationDetail: { registrationId: string }
  SignedForms: { registrationId: string }
  Transfer: { registrationId: string; personId: string }
  ParticipantDay: { registrationId: string; personId: string; sessionId?: string }
  Space: { spaceId: string; date?: string }
  RentalRequest: {
    spaceId: string
    startsAt: string
    hourCount: number
    sectionCount?: number | null
  }
  Tickets: { registrationId: string }
  UpcomingTickets: undefined
  MemberCards: undefined
  Membership: undefined
  CalendarSubscription: undefined
  Attendance: undefined
  Roster: { sessionId: string }
  SafetySheet: { sessionId: string; personId: string }
  Incidents: undefined
  IncidentReport: undefined
  IncidentDetail: { incidentId: string }
  Tasks: undefined
  TaskDetail: { taskId: string }
  ScannerEvents: undefined
  CardScanner: undefined
  Scanner: { eventId: string }
}

/** Screens that keep the tab bar. Open one from its own tab, or a tab's first with `useOpenTab`. */
export type TabStackParams = {
  Home: undefined
  Schedule: { segment: ScheduleSegment } | undefined
  Book: { segment: BookSegment } | undefined
  Family: undefined
  Person: { personId: string }
  Contacts: { personId: string; role: ContactRole }
  Immunizations: { personId: string }
  Financials: undefined
}

/** Each is also the name of the feature that enables it. */
export const BOOK_SEGMENTS = ['classes', 'programs', 'events', 'rentals'] as const

export type BookSegment = (typeof BOOK_SEGMENTS)[number]
export type ContactRole = 'emergency' | 'pickup'
export type ScheduleSegment = 'schedule' | 'registrations'

export type TabName = 'Home' | 'Schedule' | 'Book' | 'Family' | 'Financials'
export type TabParams = Record<`${TabName}Tab`, NavigatorScreenParams<TabStackParams> | undefined>

export type DrawerParams = { Main: NavigatorScreenParams<RootStackParams> | undefined }

export type OutdatedAppParams = Pick<RootStackParams, 'MemberCards' | 'UpcomingTickets'> & {
  UpdateRequired: undefined
}

export type ScreenParams = DrawerParams & OutdatedAppParams & RootStackParams & TabStackParams

export type ScreenProps<Name extends keyof ScreenParams> = { route: RouteProp<ScreenParams, Name> }

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ScreenParams {}
  }
}
