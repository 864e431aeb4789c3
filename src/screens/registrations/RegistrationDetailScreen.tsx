import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { RegistrationResponse } from '../../api/generated'
import { useRegistration } from '../../api/storedQueries'
import {
  DetailSkeleton,
  Header,
  ListRow,
  QueryView,
  Screen,
  ScrollContent,
  SectionHeader,
} from '../../components'
import type { ScreenProps } from '../../navigation/params'
import { MeetingList } from '../../offerings/MeetingList'
import { TimeAndLocation } from '../../offerings/TimeAndLocation'
import { CancellationSection } from './CancellationSection'
import { DayLinks } from './DayLinks'
import { getMeetingPatterns } from './getMeetingPatterns'
import { InvoiceSection } from './InvoiceSection'
import { ParticipantList } from './ParticipantList'
import { RegistrationFooter } from './RegistrationFooter'
import { RegistrationHeading } from './RegistrationHeading'
import { RentalSection } from './RentalSection'
import { StatusNotice } from './StatusNotice'
import { UnsignedFormsNotice } from './UnsignedFormsNotice'

export function RegistrationDetailScreen({ route }: ScreenProps<'RegistrationDetail'>) {
  const { t } = useTranslation('registrations')
  const navigation = useNavigation()
  const query = useRegistration(route.params.registrationId)
  return (
    <Screen header={<Header title={t('detail.title')} />}>
      <QueryView query={query} skeleton={<DetailSkeleton hasArtwork />}>
        {(registration) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <RegistrationHeading registration={registration} />
              <StatusNotice registration={registration} />
              {canHaveUnsignedForms(registration) && (
                <UnsignedFormsNotice registrationId={registration.id} />
              )}
              <RegistrationSchedule registration={registration} />
              <DayLinks registration={registration} />
              <ParticipantList registration={registration} />
              {registration.kind === 'program' && registration.status === 'confirmed' && (
                <ListRow
                  chevron
                  icon="file-sign"
                  title={t('signedForms.title')}
                  onPress={() => navigation.navigate('SignedForms', route.params)}
                />
              )}
              {registration.whatToBring !== '' && (
                <>
                  <SectionHeader title={t('detail.whatToBring')} />
                  <ListRow
                    icon="bag-personal-outline"
                    title={registration.whatToBring}
                    titleVariant="body"
                  />
                </>
              )}
              {registration.meetings.length > 1 && (
                <MeetingList
                  meetings={registration.meetings}
                  timeZone={registration.branch.timezone}
                />
              )}
              <RentalSection registration={registration} />
              <InvoiceSection registration={registration} />
              <CancellationSection registration={registration} />
            </ScrollContent>
            <RegistrationFooter registration={registration} />
          </>
        )}
      </QueryView>
    </Screen>
  )
}

function RegistrationSchedule({ registration }: { registration: RegistrationResponse }) {
  const { t } = useTranslation('registrations')
  const { meetings, branch } = registration
  const { room, instructor } = meetings[0]
  return (
    <>
      <TimeAndLocation
        {...registration}
        meetingCount={meetings.length}
        meetingPatterns={getMeetingPatterns(meetings, branch.timezone)}
        room={room}
      />
      {instructor ? (
        <ListRow icon="whistle-outline" title={instructor} subtitle={t('detail.instructor')} />
      ) : null}
    </>
  )
}

function canHaveUnsignedForms({ kind, status, endsAt }: RegistrationResponse): boolean {
  return kind === 'program' && status === 'confirmed' && Date.parse(endsAt) > Date.now()
}
