import type { ComponentType } from 'react'

import { ClassScheduleScreen } from '../screens/classes/ClassScheduleScreen'
import { EventListScreen } from '../screens/events/EventListScreen'
import { ProgramListScreen } from '../screens/programs/ProgramListScreen'
import { RegistrationListScreen } from '../screens/registrations/RegistrationListScreen'
import { SpaceListScreen } from '../screens/rentals/SpaceListScreen'
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen'
import type { FeatureGate } from './features'
import type { BookSegment, ScheduleSegment } from './params'

/** `component` is a whole screen that uses `SegmentHeader` as its header. */
export type Segment = FeatureGate & { key: BookSegment | ScheduleSegment; component: ComponentType }

export const bookSegments: Segment[] = [
  { key: 'classes', feature: 'classes', component: ClassScheduleScreen },
  { key: 'programs', feature: 'programs', component: ProgramListScreen },
  { key: 'events', feature: 'events', component: EventListScreen },
  { key: 'rentals', feature: 'rentals', component: SpaceListScreen },
]

export const scheduleSegments: Segment[] = [
  { key: 'schedule', component: ScheduleScreen },
  { key: 'registrations', component: RegistrationListScreen },
]
