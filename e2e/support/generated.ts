/**
 * The routes of server/dev/e2e_routes
 * 0.1.0
 * DO NOT MODIFY - This file has been generated using oazapfts.
 * See https://www.npmjs.com/package/oazapfts
 */
import * as Oazapfts from '@oazapfts/runtime'
import * as QS from '@oazapfts/runtime/query'
export const defaults: Oazapfts.Defaults<Oazapfts.CustomHeaders> = {
  headers: {},
  baseUrl: '/',
}
const oazapfts = Oazapfts.runtime(defaults)
export const servers = {}
export type UserRecord = {
  id: string
  email: string
  personId: string
  homeBranchId: string
}
export type CardOptions = {
  user: UserRecord
  number?: string | null
}
export type BaseRecord = {
  id: string
}
export type ValidationError = {
  loc: (string | number)[]
  msg: string
  type: string
  input?: unknown
  ctx?: object
}
export type HttpValidationError = {
  detail?: ValidationError[]
}
export type InvoiceOptions = {
  user: UserRecord
  description?: string | null
  amountCents?: number | null
}
export type CampBalanceOptions = {
  user: UserRecord
}
export type BranchRecord = {
  id: string
  name: string
  timezone: string
}
export type CampOptions = {
  branch: BranchRecord
  opensIn?: string | null
}
export type OpeningOptions = {
  camp: BaseRecord
}
export type SpaceType = 'gym' | 'pool' | 'court' | 'room'
export type SectionUnit = 'lane' | 'court' | 'half' | 'section'
export type SpaceOptions = {
  branch: BranchRecord
  name: string
  type?: SpaceType | null
  sectionCount?: number | null
  sectionUnit?: SectionUnit | null
}
export type SpaceRecord = {
  id: string
  name: string
  branchId: string
}
export type OfferingOptions = {
  branch: BranchRecord
  space?: SpaceRecord | null
  title?: string | null
  description?: string | null
  instructor?: string | null
  whatToBring?: string | null
  startsIn?: string | null
  capacity?: number | null
  priceCents?: number | null
  minAge?: number | null
  maxAge?: number | null
}
export type OfferingRecord = {
  id: string
  title: string
}
export type RequiredFormOptions = {
  offering: OfferingRecord
  title?: string | null
}
export type ClosureOptions = {
  offering: OfferingRecord
  isWholeDay?: boolean
}
export type HolidayOptions = {
  branch: BranchRecord
  isClosed?: boolean
}
export type PersonRecord = {
  id: string
  firstName: string
  memberNumber: string
  dateOfBirth: string
}
export type HealthRecordOptions = {
  person: PersonRecord
  allergies?: string[] | null
  medications?:
    | {
        [key: string]: string
      }[]
    | null
  conditions?: string | null
}
export type ContactOptions = {
  person: PersonRecord
  name?: string | null
  isPickup?: boolean | null
}
export type PickupRestrictionOptions = {
  person: PersonRecord
  name?: string | null
  isFromDesk?: boolean | null
}
export type GuardianSummaryOptions = {
  person: PersonRecord
  reporter: UserRecord
}
export type BranchOptions = {
  timezone?: string | null
}
export type HouseholdOptions = {
  branch: BranchRecord
  name?: string | null
}
export type HouseholdRecord = {
  id: string
  name: string
  number: string
}
export type PersonOptions = {
  household: HouseholdRecord
  firstName?: string | null
  lastName?: string | null
  age?: number | null
}
export type Role = 'member' | 'staff' | 'volunteer'
export type FamilyOptions = {
  branchId?: string | null
  role?: Role
}
export type Family = {
  branch: BranchRecord
  household: HouseholdRecord
  head: UserRecord
  adult: UserRecord
  dana: PersonRecord
  marcus: PersonRecord
  ava: PersonRecord
  theo: PersonRecord
  password: string
}
export type MailRecord = {
  subject: string
  body: string
  actionUrl: string | null
}
export type DuesOptions = {
  user: UserRecord
  isOverdue?: boolean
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
export type RegistrationOptions = {
  offering: OfferingRecord
  persons?: PersonRecord[] | null
  status?: RegistrationStatus
}
export type RegistrationRecord = {
  id: string
  householdId: string
}
export type DeskRegistrationOptions = {
  offering: OfferingRecord
  persons: PersonRecord[]
}
export type HoldOptions = {
  offering: OfferingRecord
  user: UserRecord
  persons: PersonRecord[]
}
export type TicketOptions = {
  registration: RegistrationRecord
  person: PersonRecord
}
export type TicketRecord = {
  id: string
  code: string
}
export type RentalTermsOptions = {
  space: SpaceRecord
  weekdays?: number[] | null
  hourlyCents?: number | null
  sectionHourlyCents?: number | null
  isApprovedInstantly?: boolean | null
}
export type ExtraOptions = {
  space: SpaceRecord
  name?: string | null
  priceCents?: number | null
}
export type StaffUserOptions = {
  branch: BranchRecord
  role?: Role
}
export type StaffAssignmentOptions = {
  offering: OfferingRecord
  user: UserRecord
}
export type StaffedOccurrenceOptions = {
  branch: BranchRecord
  assignees: UserRecord[]
  persons?: PersonRecord[]
  title?: string | null
  startsIn?: string | null
}
export type TaskOptions = {
  assignee: UserRecord
  title?: string | null
  itemTexts?: string[] | null
}
export type TokenOptions = {
  user: UserRecord
}
export type TokenResponse = {
  token_type: 'Bearer'
  access_token: string
  expires_in: number
  refresh_token: string
}
export type UserOptions = {
  person: PersonRecord
}
export type BranchAdminOptions = {
  branch: BranchRecord
}
export type AdminRecord = {
  id: string
  email: string
}
export type NotificationOptions = {
  user: UserRecord
  title?: string | null
  body?: string | null
  target?: string | null
}
export type WeeklyClassOptions = {
  branch: BranchRecord
  pastParticipant?: PersonRecord | null
  pausedPerson?: PersonRecord | null
}
/**
 * Create Card
 */
export function createCard(cardOptions: CardOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: BaseRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/cards',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: cardOptions,
      }),
    ),
  )
}
/**
 * Create Open Invoice
 */
export function createOpenInvoice(invoiceOptions: InvoiceOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: BaseRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/invoices',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: invoiceOptions,
      }),
    ),
  )
}
/**
 * Create Camp Balance
 */
export function createCampBalance(
  campBalanceOptions: CampBalanceOptions,
  opts?: Oazapfts.RequestOpts,
) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 204
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/camp-balances',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: campBalanceOptions,
      }),
    ),
  )
}
/**
 * List Charged Amounts
 */
export function listChargedAmounts(householdId: string, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: number[]
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(`/dev/households/${encodeURIComponent(householdId)}/charges`, {
      ...opts,
    }),
  )
}
/**
 * Create Camp
 */
export function createCamp(campOptions: CampOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: BaseRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/camps',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: campOptions,
      }),
    ),
  )
}
/**
 * Open Camp Registration
 */
export function openCampRegistration(openingOptions: OpeningOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 204
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/camp-openings',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: openingOptions,
      }),
    ),
  )
}
/**
 * Create Space
 */
export function createSpace(spaceOptions: SpaceOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: SpaceRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/spaces',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: spaceOptions,
      }),
    ),
  )
}
/**
 * Create Class
 */
export function createClass(offeringOptions: OfferingOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: OfferingRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/classes',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: offeringOptions,
      }),
    ),
  )
}
/**
 * Create Program
 */
export function createProgram(offeringOptions: OfferingOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: OfferingRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/programs',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: offeringOptions,
      }),
    ),
  )
}
/**
 * Create Event
 */
export function createEvent(offeringOptions: OfferingOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: OfferingRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/events',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: offeringOptions,
      }),
    ),
  )
}
/**
 * Create Required Form
 */
export function createRequiredForm(
  requiredFormOptions: RequiredFormOptions,
  opts?: Oazapfts.RequestOpts,
) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: BaseRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/required-forms',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: requiredFormOptions,
      }),
    ),
  )
}
/**
 * Create Closure
 */
export function createClosure(closureOptions: ClosureOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: BaseRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/closures',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: closureOptions,
      }),
    ),
  )
}
/**
 * Create Holiday Today
 */
export function createHoliday(holidayOptions: HolidayOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: BaseRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/holidays',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: holidayOptions,
      }),
    ),
  )
}
/**
 * Create Health Record
 */
export function createHealthRecord(
  healthRecordOptions: HealthRecordOptions,
  opts?: Oazapfts.RequestOpts,
) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 204
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/health-records',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: healthRecordOptions,
      }),
    ),
  )
}
/**
 * Create Contact
 */
export function createContact(contactOptions: ContactOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: BaseRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/contacts',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: contactOptions,
      }),
    ),
  )
}
/**
 * Create Pickup Restriction
 */
export function createPickupRestriction(
  pickupRestrictionOptions: PickupRestrictionOptions,
  opts?: Oazapfts.RequestOpts,
) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: BaseRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/pickup-restrictions',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: pickupRestrictionOptions,
      }),
    ),
  )
}
/**
 * Create Guardian Summary
 */
export function createGuardianSummary(
  guardianSummaryOptions: GuardianSummaryOptions,
  opts?: Oazapfts.RequestOpts,
) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: BaseRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/guardian-summaries',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: guardianSummaryOptions,
      }),
    ),
  )
}
/**
 * Create Branch
 */
export function createBranch(branchOptions: BranchOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: BranchRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/branches',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: branchOptions,
      }),
    ),
  )
}
/**
 * Create Household
 */
export function createHousehold(householdOptions: HouseholdOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: HouseholdRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/households',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: householdOptions,
      }),
    ),
  )
}
/**
 * Create Person
 */
export function createPerson(personOptions: PersonOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: PersonRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/persons',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: personOptions,
      }),
    ),
  )
}
/**
 * Create Child
 */
export function createChild(personOptions: PersonOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: PersonRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/children',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: personOptions,
      }),
    ),
  )
}
/**
 * Create Family
 */
export function createFamily(familyOptions: FamilyOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: Family
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/families',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: familyOptions,
      }),
    ),
  )
}
/**
 * Expire Holds
 */
export function expireHolds(householdId: string, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 204
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(`/dev/households/${encodeURIComponent(householdId)}/expire-holds`, {
      ...opts,
      method: 'POST',
    }),
  )
}
/**
 * Resolve Payment
 */
export function resolvePayment(householdId: string, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 204
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(`/dev/households/${encodeURIComponent(householdId)}/resolve-payment`, {
      ...opts,
      method: 'POST',
    }),
  )
}
/**
 * List Mail
 */
export function listMail(recipient: string, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: MailRecord[]
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      `/dev/mail${QS.query(
        QS.explode({
          recipient,
        }),
      )}`,
      {
        ...opts,
      },
    ),
  )
}
/**
 * Start Dues
 */
export function startDues(duesOptions: DuesOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 204
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/dues',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: duesOptions,
      }),
    ),
  )
}
/**
 * Create Registration
 */
export function createRegistration(
  registrationOptions: RegistrationOptions,
  opts?: Oazapfts.RequestOpts,
) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: RegistrationRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/registrations',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: registrationOptions,
      }),
    ),
  )
}
/**
 * Create Desk Registration
 */
export function createDeskRegistration(
  deskRegistrationOptions: DeskRegistrationOptions,
  opts?: Oazapfts.RequestOpts,
) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: RegistrationRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/desk-registrations',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: deskRegistrationOptions,
      }),
    ),
  )
}
/**
 * Create Hold
 */
export function createHold(holdOptions: HoldOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: RegistrationRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/holds',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: holdOptions,
      }),
    ),
  )
}
/**
 * Create Ticket
 */
export function createTicket(ticketOptions: TicketOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: TicketRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/tickets',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: ticketOptions,
      }),
    ),
  )
}
/**
 * Create Rental Terms
 */
export function createRentalTerms(
  rentalTermsOptions: RentalTermsOptions,
  opts?: Oazapfts.RequestOpts,
) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 204
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/rental-terms',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: rentalTermsOptions,
      }),
    ),
  )
}
/**
 * Create Extra
 */
export function createExtra(extraOptions: ExtraOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: BaseRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/extras',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: extraOptions,
      }),
    ),
  )
}
/**
 * Create Staff User
 */
export function createStaffUser(staffUserOptions: StaffUserOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: UserRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/staff-users',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: staffUserOptions,
      }),
    ),
  )
}
/**
 * Create Staff Assignment
 */
export function createStaffAssignment(
  staffAssignmentOptions: StaffAssignmentOptions,
  opts?: Oazapfts.RequestOpts,
) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: BaseRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/staff-assignments',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: staffAssignmentOptions,
      }),
    ),
  )
}
/**
 * Create Staffed Occurrence
 */
export function createStaffedOccurrence(
  staffedOccurrenceOptions: StaffedOccurrenceOptions,
  opts?: Oazapfts.RequestOpts,
) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: BaseRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/staffed-occurrences',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: staffedOccurrenceOptions,
      }),
    ),
  )
}
/**
 * Create Task
 */
export function createTask(taskOptions: TaskOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: BaseRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/tasks',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: taskOptions,
      }),
    ),
  )
}
/**
 * Create Tokens
 */
export function createTokens(tokenOptions: TokenOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: TokenResponse
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/tokens',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: tokenOptions,
      }),
    ),
  )
}
/**
 * Create Expired Access Token
 */
export function createExpiredAccessToken(tokenOptions: TokenOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: string
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/expired-access-tokens',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: tokenOptions,
      }),
    ),
  )
}
/**
 * Get Sample User
 */
export function getSampleUser(accountKey: string, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: UserRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(`/dev/sample-users/${encodeURIComponent(accountKey)}`, {
      ...opts,
    }),
  )
}
/**
 * Create User
 */
export function createUser(userOptions: UserOptions, opts?: Oazapfts.RequestOpts) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: UserRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/users',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: userOptions,
      }),
    ),
  )
}
/**
 * Create Branch Admin
 */
export function createBranchAdmin(
  branchAdminOptions: BranchAdminOptions,
  opts?: Oazapfts.RequestOpts,
) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: AdminRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/branch-admins',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: branchAdminOptions,
      }),
    ),
  )
}
/**
 * Create Notification
 */
export function createNotification(
  notificationOptions: NotificationOptions,
  opts?: Oazapfts.RequestOpts,
) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: BaseRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/notifications',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: notificationOptions,
      }),
    ),
  )
}
/**
 * Create Weekly Class
 */
export function createWeeklyClass(
  weeklyClassOptions: WeeklyClassOptions,
  opts?: Oazapfts.RequestOpts,
) {
  return oazapfts.ok(
    oazapfts.fetchJson<
      | {
          status: 200
          data: OfferingRecord
        }
      | {
          status: 422
          data: HttpValidationError
        }
    >(
      '/dev/weekly-classes',
      oazapfts.json({
        ...opts,
        method: 'POST',
        body: weeklyClassOptions,
      }),
    ),
  )
}
