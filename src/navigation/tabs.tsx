import { createStackNavigator } from '@react-navigation/stack'
import type { ReactElement } from 'react'

import type { Feature } from '../api/generated'
import { ContactsScreen } from '../screens/family/contacts/ContactsScreen'
import { FamilyScreen } from '../screens/family/FamilyScreen'
import { ImmunizationsScreen } from '../screens/family/immunizations/ImmunizationsScreen'
import { PersonScreen } from '../screens/family/PersonScreen'
import { FinancialsScreen } from '../screens/financials/FinancialsScreen'
import { HomeScreen } from '../screens/home/HomeScreen'
import { filterByFeature, type FeatureGate } from './features'
import { getRecordId } from './getRecordId'
import type { TabName, TabStackParams } from './params'
import { SegmentedScreen } from './SegmentedScreen'
import { bookSegments, scheduleSegments, type Segment } from './segments'

/** `screens` is the content of the tab's stack. The first screen has the tab's name. */
type Tab = FeatureGate & { name: TabName; screens: ReactElement; segments?: Segment[] }

export const TabStack = createStackNavigator<TabStackParams>()

const tabs: Tab[] = [
  {
    name: 'Home',
    screens: <TabStack.Screen name="Home" component={HomeScreen} />,
  },
  {
    name: 'Schedule',
    screens: <TabStack.Screen name="Schedule" component={SegmentedScreen} />,
    segments: scheduleSegments,
  },
  {
    name: 'Book',
    screens: <TabStack.Screen name="Book" component={SegmentedScreen} />,
    segments: bookSegments,
  },
  {
    name: 'Family',
    screens: (
      <>
        <TabStack.Screen name="Family" component={FamilyScreen} />
        <TabStack.Screen name="Person" component={PersonScreen} getId={getRecordId} />
        <TabStack.Screen name="Contacts" component={ContactsScreen} />
        <TabStack.Screen name="Immunizations" component={ImmunizationsScreen} />
      </>
    ),
  },
  {
    name: 'Financials',
    screens: <TabStack.Screen name="Financials" component={FinancialsScreen} />,
  },
]

export function listVisibleTabs(features: Feature[]): Tab[] {
  return filterByFeature(tabs, features).filter(
    ({ segments }) => !segments || filterByFeature(segments, features).length > 0,
  )
}
