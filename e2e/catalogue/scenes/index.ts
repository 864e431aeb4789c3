import type { Scene } from '../Scene'
import { accountScenes } from './account'
import { bookingScenes } from './booking'
import { checkoutScenes } from './checkout'
import { emptyScenes } from './empty'
import { householdScenes } from './household'
import { largeHouseholdScenes } from './largeHousehold'
import { scheduleScenes } from './schedule'
import { staffScenes } from './staff'

export const scenes: Scene[] = [
  ...accountScenes,
  ...scheduleScenes,
  ...bookingScenes,
  ...checkoutScenes,
  ...householdScenes,
  ...staffScenes,
  ...emptyScenes,
  ...largeHouseholdScenes,
]
