import { baseApi as api } from './baseApi'
export const addTagTypes = ['me', 'branches', 'notifications'] as const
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
export const {
  useGetMeQuery,
  useUpdateMeMutation,
  useListBranchesQuery,
  useListNotificationsQuery,
} = injectedRtkApi
