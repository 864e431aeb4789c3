import { createStackNavigator } from '@react-navigation/stack'

import { useMe } from '../api/MeContext'
import { AccountScreen } from '../screens/account/AccountScreen'
import { RosterScreen } from '../screens/attendance/roster/RosterScreen'
import { SafetySheetScreen } from '../screens/attendance/safety/SafetySheetScreen'
import { SessionListScreen } from '../screens/attendance/SessionListScreen'
import { BranchScreen } from '../screens/branch/BranchScreen'
import { ClassDetailScreen } from '../screens/classes/ClassDetailScreen'
import { DayScreen } from '../screens/day/DayScreen'
import { EventDetailScreen } from '../screens/events/EventDetailScreen'
import { ContactFormScreen } from '../screens/family/contacts/ContactFormScreen'
import { HealthFormScreen } from '../screens/family/health/HealthFormScreen'
import { ImmunizationFormScreen } from '../screens/family/immunizations/ImmunizationFormScreen'
import { PersonFormScreen } from '../screens/family/PersonFormScreen'
import { AutopayScreen } from '../screens/financials/AutopayScreen'
import { DocumentsScreen } from '../screens/financials/DocumentsScreen'
import { RestrictionFormScreen } from '../screens/family/restrictions/RestrictionFormScreen'
import { RestrictionsScreen } from '../screens/family/restrictions/RestrictionsScreen'
import { InvoiceDetailScreen } from '../screens/financials/InvoiceDetailScreen'
import { IncidentDetailScreen } from '../screens/incidents/IncidentDetailScreen'
import { IncidentListScreen } from '../screens/incidents/IncidentListScreen'
import { IncidentReportScreen } from '../screens/incidents/report/IncidentReportScreen'
import { GuardianSummaryScreen } from '../screens/incidents/summaries/GuardianSummaryScreen'
import { MemberCardsScreen } from '../screens/memberCards/MemberCardsScreen'
import { MembershipScreen } from '../screens/membership/MembershipScreen'
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen'
import { ProgramGroupScreen } from '../screens/programs/ProgramGroupScreen'
import { SignedFormsScreen } from '../screens/registrations/signedForms/SignedFormsScreen'
import { TransferScreen } from '../screens/registrations/transfer/TransferScreen'
import { ProgramDetailScreen } from '../screens/programs/ProgramDetailScreen'
import { RegistrationDetailScreen } from '../screens/registrations/RegistrationDetailScreen'
import { RentalRequestScreen } from '../screens/rentals/RentalRequestScreen'
import { SpaceScreen } from '../screens/rentals/SpaceScreen'
import { CardScannerScreen } from '../screens/scanner/CardScannerScreen'
import { ScannerEventListScreen } from '../screens/scanner/ScannerEventListScreen'
import { ScannerScreen } from '../screens/scanner/ScannerScreen'
import { CalendarSubscriptionScreen } from '../screens/schedule/CalendarSubscriptionScreen'
import { SearchScreen } from '../screens/search/SearchScreen'
import { DataDeletionScreen } from '../screens/settings/DataDeletionScreen'
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen'
import { SettingsScreen } from '../screens/settings/SettingsScreen'
import { TaskDetailScreen } from '../screens/tasks/TaskDetailScreen'
import { TaskListScreen } from '../screens/tasks/TaskListScreen'
import { TicketsScreen } from '../screens/tickets/TicketsScreen'
import { UpcomingTicketsScreen } from '../screens/tickets/UpcomingTicketsScreen'
import { BranchUpdateScreen } from '../screens/updates/BranchUpdateScreen'
import { BranchUpdatesScreen } from '../screens/updates/BranchUpdatesScreen'
import { ClosureScreen } from '../screens/updates/ClosureScreen'
import { ContactBranchScreen } from '../screens/updates/ContactBranchScreen'
import { WeeklyBookingsScreen } from '../screens/weeklyBookings/WeeklyBookingsScreen'
import { CheckoutScreen } from '../checkout/wizard/CheckoutScreen'
import { CheckoutStartScreen } from '../checkout/wizard/CheckoutStartScreen'
import { getRecordId } from './getRecordId'
import type { RootStackParams } from './params'
import { TabNavigator } from './TabNavigator'
import { useStackOptions } from './useStackOptions'

const Stack = createStackNavigator<RootStackParams>()

export function RootStack() {
  const { features } = useMe()
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ClassDetail" component={ClassDetailScreen} getId={getRecordId} />
      <Stack.Screen name="WeeklyBookings" component={WeeklyBookingsScreen} />
      <Stack.Screen name="ProgramDetail" component={ProgramDetailScreen} getId={getRecordId} />
      <Stack.Screen name="EventDetail" component={EventDetailScreen} getId={getRecordId} />
      <Stack.Screen name="ProgramGroup" component={ProgramGroupScreen} getId={getRecordId} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="SignedForms" component={SignedFormsScreen} />
      <Stack.Screen name="Transfer" component={TransferScreen} />
      <Stack.Screen name="CheckoutStart" component={CheckoutStartScreen} />
      <Stack.Screen name="Checkout" component={CheckoutScreen} getId={getRecordId} />
      <Stack.Screen name="Space" component={SpaceScreen} getId={getRecordId} />
      <Stack.Screen name="RentalRequest" component={RentalRequestScreen} />
      <Stack.Screen
        name="RegistrationDetail"
        component={RegistrationDetailScreen}
        getId={getRecordId}
      />
      <Stack.Screen name="ParticipantDay" component={DayScreen} />
      <Stack.Screen name="PersonForm" component={PersonFormScreen} />
      <Stack.Screen name="HealthForm" component={HealthFormScreen} />
      <Stack.Screen name="ContactForm" component={ContactFormScreen} />
      <Stack.Screen name="Restrictions" component={RestrictionsScreen} />
      <Stack.Screen name="RestrictionForm" component={RestrictionFormScreen} />
      <Stack.Screen name="GuardianSummary" component={GuardianSummaryScreen} getId={getRecordId} />
      <Stack.Screen name="ImmunizationForm" component={ImmunizationFormScreen} />
      <Stack.Screen name="Autopay" component={AutopayScreen} />
      <Stack.Screen name="Documents" component={DocumentsScreen} />
      <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} getId={getRecordId} />
      <Stack.Screen name="Tickets" component={TicketsScreen} getId={getRecordId} />
      <Stack.Screen name="UpcomingTickets" component={UpcomingTicketsScreen} />
      <Stack.Screen name="MemberCards" component={MemberCardsScreen} />
      <Stack.Screen name="Membership" component={MembershipScreen} />
      <Stack.Screen name="CalendarSubscription" component={CalendarSubscriptionScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="BranchUpdates" component={BranchUpdatesScreen} />
      <Stack.Screen name="BranchUpdate" component={BranchUpdateScreen} getId={getRecordId} />
      <Stack.Screen name="Closure" component={ClosureScreen} getId={getRecordId} />
      <Stack.Screen name="Branch" component={BranchScreen} getId={getRecordId} />
      <Stack.Screen name="ContactBranch" component={ContactBranchScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
      {features.includes('attendance') && (
        <>
          <Stack.Screen name="Attendance" component={SessionListScreen} />
          <Stack.Screen name="Roster" component={RosterScreen} getId={getRecordId} />
          <Stack.Screen name="SafetySheet" component={SafetySheetScreen} getId={getRecordId} />
        </>
      )}
      {features.includes('incidents') && (
        <>
          <Stack.Screen name="Incidents" component={IncidentListScreen} />
          <Stack.Screen name="IncidentReport" component={IncidentReportScreen} />
          <Stack.Screen
            name="IncidentDetail"
            component={IncidentDetailScreen}
            getId={getRecordId}
          />
        </>
      )}
      {features.includes('tasks') && (
        <>
          <Stack.Screen name="Tasks" component={TaskListScreen} />
          <Stack.Screen name="TaskDetail" component={TaskDetailScreen} getId={getRecordId} />
        </>
      )}
      {features.includes('ticket_scanning') && (
        <>
          <Stack.Screen name="ScannerEvents" component={ScannerEventListScreen} />
          <Stack.Screen name="CardScanner" component={CardScannerScreen} />
          <Stack.Screen name="Scanner" component={ScannerScreen} getId={getRecordId} />
        </>
      )}
    </Stack.Navigator>
  )
}
