import { createStackNavigator } from '@react-navigation/stack'

import { ClassDetailScreen } from '../screens/classes/ClassDetailScreen'
import { InvoiceDetailScreen } from '../screens/financials/InvoiceDetailScreen'
import { MemberCardsScreen } from '../screens/memberCards/MemberCardsScreen'
import { RegistrationDetailScreen } from '../screens/registrations/RegistrationDetailScreen'
import { CalendarSubscriptionScreen } from '../screens/schedule/CalendarSubscriptionScreen'
import { TicketsScreen } from '../screens/tickets/TicketsScreen'
import { UpcomingTicketsScreen } from '../screens/tickets/UpcomingTicketsScreen'
import type { RootStackParams } from './params'
import { TabNavigator } from './TabNavigator'
import { useStackOptions } from './useStackOptions'

const Stack = createStackNavigator<RootStackParams>()

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ClassDetail" component={ClassDetailScreen} />
      <Stack.Screen name="RegistrationDetail" component={RegistrationDetailScreen} />
      <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
      <Stack.Screen name="Tickets" component={TicketsScreen} />
      <Stack.Screen name="UpcomingTickets" component={UpcomingTicketsScreen} />
      <Stack.Screen name="MemberCards" component={MemberCardsScreen} />
      <Stack.Screen name="CalendarSubscription" component={CalendarSubscriptionScreen} />
    </Stack.Navigator>
  )
}
