import type { Scenario } from '../Scenario'
import { accountScenarios } from './account'
import { appUpdateScenarios } from './appUpdate'
import { attendanceScenarios } from './attendance'
import { autopayScenarios } from './autopay'
import { bookingScenarios } from './booking'
import { branchScenarios } from './branch'
import { checkoutScenarios } from './checkout'
import { emptyScenarios } from './empty'
import { householdScenarios } from './household'
import { largeHouseholdScenarios } from './largeHousehold'
import { lostResponseScenarios } from './lostResponses'
import { membershipScenarios } from './membership'
import { orderScenarios } from './orders'
import { safetyScenarios } from './safety'
import { scheduleScenarios } from './schedule'
import { searchScenarios } from './search'
import { staffScenarios } from './staff'
import { timetableScenarios } from './timetable'
import { waitlistScenarios } from './waitlists'
import { weeklyBookingScenarios } from './weeklyBookings'

export const scenarios: Scenario[] = [
  ...accountScenarios,
  ...appUpdateScenarios,
  ...scheduleScenarios,
  ...bookingScenarios,
  ...searchScenarios,
  ...branchScenarios,
  ...checkoutScenarios,
  ...orderScenarios,
  ...waitlistScenarios,
  ...weeklyBookingScenarios,
  ...timetableScenarios,
  ...lostResponseScenarios,
  ...householdScenarios,
  ...autopayScenarios,
  ...membershipScenarios,
  ...staffScenarios,
  ...attendanceScenarios,
  ...safetyScenarios,
  ...emptyScenarios,
  ...largeHouseholdScenarios,
]
