import { baseApi as api } from './baseApi'
export const addTagTypes = [
  'me',
  'branches',
  'notifications',
  'catalog',
  'family',
  'registrations',
] as const
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['me'],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: (queryArg) => ({ url: `/me`, method: 'PATCH', body: queryArg.userUpdate }),
        invalidatesTags: ['me'],
      }),
      listBranches: build.query<ListBranchesApiResponse, ListBranchesApiArg>({
        query: () => ({ url: `/branches` }),
        providesTags: ['branches'],
      }),
      listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['notifications'],
      }),
      listClasses: build.query<ListClassesApiResponse, ListClassesApiArg>({
        query: (queryArg) => ({
          url: `/classes`,
          params: {
            date: queryArg.date,
            branchId: queryArg.branchId,
            category: queryArg.category,
            instructor: queryArg.instructor,
            timeOfDay: queryArg.timeOfDay,
            search: queryArg.search,
          },
        }),
        providesTags: ['catalog'],
      }),
      getClass: build.query<GetClassApiResponse, GetClassApiArg>({
        query: (queryArg) => ({ url: `/classes/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['catalog'],
      }),
      getClassFilterOptions: build.query<
        GetClassFilterOptionsApiResponse,
        GetClassFilterOptionsApiArg
      >({
        query: (queryArg) => ({
          url: `/class-filters`,
          params: {
            branchId: queryArg.branchId,
          },
        }),
        providesTags: ['catalog'],
      }),
      listEligibility: build.query<ListEligibilityApiResponse, ListEligibilityApiArg>({
        query: (queryArg) => ({
          url: `/offerings/${encodeURIComponent(String(queryArg.id))}/eligibility`,
        }),
        providesTags: ['catalog', 'family'],
      }),
      listRegistrations: build.query<ListRegistrationsApiResponse, ListRegistrationsApiArg>({
        query: (queryArg) => ({
          url: `/registrations`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            period: queryArg.period,
          },
        }),
        providesTags: ['registrations'],
      }),
      createRegistrations: build.mutation<
        CreateRegistrationsApiResponse,
        CreateRegistrationsApiArg
      >({
        query: (queryArg) => ({
          url: `/registrations`,
          method: 'POST',
          body: queryArg.registrationCreate,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['registrations', 'catalog'],
      }),
      getRegistration: build.query<GetRegistrationApiResponse, GetRegistrationApiArg>({
        query: (queryArg) => ({ url: `/registrations/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['registrations'],
      }),
      listSchedule: build.query<ListScheduleApiResponse, ListScheduleApiArg>({
        query: (queryArg) => ({
          url: `/schedule`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['registrations'],
      }),
      cancelRegistration: build.mutation<CancelRegistrationApiResponse, CancelRegistrationApiArg>({
        query: (queryArg) => ({
          url: `/registrations/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: ['registrations', 'catalog'],
      }),
    }),
    overrideExisting: false,
  })
export { injectedRtkApi as api }
export type GetMeApiResponse = /** status 200 Successful Response */ UserResponse
export type GetMeApiArg = void
export type UpdateMeApiResponse = unknown
export type UpdateMeApiArg = {
  userUpdate: UserUpdate
}
export type ListBranchesApiResponse = /** status 200 Successful Response */ BranchResponse[]
export type ListBranchesApiArg = void
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ PageNotificationResponse
export type ListNotificationsApiArg = {
  cursor?: string | null
  limit?: number
}
export type ListClassesApiResponse = /** status 200 Successful Response */ ClassSession[]
export type ListClassesApiArg = {
  date: string
  branchId?: string[]
  category?: Category[]
  instructor?: string[]
  timeOfDay?: TimeOfDay[]
  search?: string
}
export type GetClassApiResponse = /** status 200 Successful Response */ ClassSession
export type GetClassApiArg = {
  id: string
}
export type GetClassFilterOptionsApiResponse =
  /** status 200 Successful Response */ ClassFilterOptions
export type GetClassFilterOptionsApiArg = {
  branchId?: string[]
}
export type ListEligibilityApiResponse = /** status 200 Successful Response */ PersonEligibility[]
export type ListEligibilityApiArg = {
  id: string
}
export type ListRegistrationsApiResponse =
  /** status 200 Successful Response */ PageRegistrationResponse
export type ListRegistrationsApiArg = {
  cursor?: string | null
  limit?: number
  period?: Period
}
export type CreateRegistrationsApiResponse =
  /** status 201 Successful Response */ RegistrationResponse[]
export type CreateRegistrationsApiArg = {
  'Idempotency-Key': string
  registrationCreate: RegistrationCreate
}
export type GetRegistrationApiResponse = /** status 200 Successful Response */ RegistrationResponse
export type GetRegistrationApiArg = {
  id: string
}
export type ListScheduleApiResponse = /** status 200 Successful Response */ PageScheduleItem
export type ListScheduleApiArg = {
  cursor?: string | null
  limit?: number
}
export type CancelRegistrationApiResponse =
  /** status 200 Successful Response */ RegistrationResponse
export type CancelRegistrationApiArg = {
  id: string
}
export type Language = 'en' | 'es'
export type Role = 'member' | 'staff' | 'volunteer'
export type Feature =
  | 'classes'
  | 'programs'
  | 'events'
  | 'rentals'
  | 'card_payments'
  | 'attendance'
  | 'incidents'
  | 'incident_follow_up'
  | 'tasks'
  | 'ticket_scanning'
export type MembershipStatus = 'active' | 'on_hold' | 'expired'
export type BranchResponse = {
  id: string
  name: string
  timezone: string
  currency: string
  address: string
  phone: string
  hours: string
}
export type Relationship = 'self' | 'spouse' | 'child' | 'other'
export type HouseholdMember = {
  id: string
  firstName: string
  lastName: string
  colorIndex: number
  memberNumber: string
  relationship: Relationship
}
export type UserResponse = {
  id: string
  authSubject: string
  personId: string
  firstName: string
  lastName: string
  email: string
  language: Language
  roles: Role[]
  features: Feature[]
  householdId: string
  isHouseholdHead: boolean
  canBookForDependents: boolean
  membershipType: string
  membershipStatus: MembershipStatus
  homeBranchId: string
  homeBranch: BranchResponse
  staffBranch: BranchResponse | null
  householdMembers: HouseholdMember[]
}
export type ErrorResponse = {
  code: string
  message: string
  fieldErrors?: {
    [key: string]: string
  } | null
}
export type UserUpdate = {
  homeBranchId?: string | null
  language?: Language | null
}
export type NotificationType =
  | 'booking_confirmed'
  | 'waitlist_promoted'
  | 'schedule_changed'
  | 'rental_approved'
  | 'rental_declined'
  | 'registration_confirmed'
  | 'registration_cancelled'
  | 'cancelled_by_branch'
  | 'hold_expired'
  | 'waitlist_offered'
  | 'waitlist_offer_expired'
  | 'child_picked_up'
  | 'invoice_issued'
  | 'payment_succeeded'
  | 'payment_failed'
  | 'payment_refunded'
  | 'task_assigned'
export type NotificationResponse = {
  id: string
  userId: string
  type: NotificationType
  title: string
  body: string
  target: string
  createdAt: string
  readAt: string | null
}
export type PageNotificationResponse = {
  items: NotificationResponse[]
  nextCursor: string | null
}
export type BranchSummary = {
  id: string
  name: string
  timezone: string
  currency: string
}
export type Category =
  | 'aquatics'
  | 'sports'
  | 'fitness'
  | 'mind_body'
  | 'cycling'
  | 'dance'
  | 'camps'
  | 'arts'
  | 'community'
export type Availability =
  'open' | 'full' | 'registration_not_open' | 'already_started' | 'offering_cancelled'
export type PersonSummary = {
  id: string
  firstName: string
  lastName: string
  colorIndex: number
}
export type RegistrationStatus =
  | 'draft'
  | 'pending_payment'
  | 'confirmed'
  | 'waitlisted'
  | 'requested'
  | 'approved'
  | 'declined'
  | 'cancelled'
export type ClassBooking = {
  registrationId: string
  person: PersonSummary
  status: RegistrationStatus
  waitlistPosition: number | null
  canCancel: boolean
  cancelDisabledReason: string | null
}
export type ClassSession = {
  id: string
  branchId: string
  branch: BranchSummary
  title: string
  description: string
  category: Category
  whatToBring: string
  instructor: string | null
  room: string | null
  startsAt: string
  endsAt: string
  durationMin: number
  minAge: number | null
  maxAge: number | null
  capacity: number
  booked: number
  spotsLeft: number
  waitlistCount: number
  availability: Availability
  registrationOpensAt: string | null
  cancelDeadline: string
  bookings: ClassBooking[]
}
export type TimeOfDay = 'morning' | 'afternoon' | 'evening'
export type ClassFilterOptions = {
  categories: Category[]
  instructors: string[]
}
export type PersonEligibility = {
  id: string
  firstName: string
  lastName: string
  colorIndex: number
  relationship: Relationship
  age: number
  isEligible: boolean
  reasonCode: string | null
  reason: string | null
}
export type OfferingKind = 'program' | 'class' | 'event' | 'rental'
export type Meeting = {
  id: string
  startsAt: string
  endsAt: string
  room: string | null
  instructor: string | null
}
export type ParticipantResponse = {
  id: string
  firstName: string
  lastName: string
  colorIndex: number
  quantity: number
}
export type RegistrationResponse = {
  id: string
  householdId: string
  kind: OfferingKind
  refId: string
  status: RegistrationStatus
  title: string
  category: Category
  branch: BranchResponse
  startsAt: string
  endsAt: string
  meetings: Meeting[]
  whatToBring: string
  participantIds: string[]
  participants: ParticipantResponse[]
  waitlistPosition: number | null
  waitlistOfferExpiresAt: string | null
  holdExpiresAt: string | null
  cancelDeadline: string
  canCancel: boolean
  cancelDisabledReason: string | null
  isCancelledByBranch: boolean
  createdAt: string
}
export type PageRegistrationResponse = {
  items: RegistrationResponse[]
  nextCursor: string | null
}
export type Period = 'upcoming' | 'past'
export type ParticipantRequest = {
  personId: string
  quantity?: number
}
export type RegistrationCreate = {
  refId: string
  participants: ParticipantRequest[]
  joinWaitlist?: boolean
}
export type ScheduleItem = {
  registrationId: string
  sessionId: string
  kind: OfferingKind
  refId: string
  status: RegistrationStatus
  title: string
  category: Category
  branch: BranchSummary
  startsAt: string
  endsAt: string
  room: string | null
  participants: ParticipantResponse[]
  spotCount: number
  waitlistPosition: number | null
  waitlistOfferExpiresAt: string | null
}
export type PageScheduleItem = {
  items: ScheduleItem[]
  nextCursor: string | null
}
export const {
  useGetMeQuery,
  useUpdateMeMutation,
  useListBranchesQuery,
  useListNotificationsQuery,
  useListClassesQuery,
  useGetClassQuery,
  useGetClassFilterOptionsQuery,
  useListEligibilityQuery,
  useListRegistrationsQuery,
  useCreateRegistrationsMutation,
  useGetRegistrationQuery,
  useListScheduleQuery,
  useCancelRegistrationMutation,
} = injectedRtkApi
