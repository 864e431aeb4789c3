import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { ClassSession } from '../../api/generated'
import { CategoryArtwork } from '../../assets/artwork/CategoryArtwork'
import { Avatar, CategoryLabel, ListRow, SectionHeader, Tag, TagList, Text } from '../../components'
import {
  formatAgeRange,
  formatDate,
  formatDateTime,
  formatTimeRange,
  joinDetails,
} from '../../formatting'
import { PromotionNotice } from '../../offerings/PromotionNotice'
import { WaitlistWarnings } from '../../offerings/WaitlistWarnings'
import { spacing } from '../../theme'
import { getAvailabilityTag, getBookingTag } from '../../offerings/classes/classTags'
import { FavoriteButton } from './FavoriteButton'
import { WeeklySection } from './WeeklySection'

type Props = { classSession: ClassSession; onStartWeekly: () => void }

export function ClassDetails({ classSession, onStartWeekly }: Props) {
  const { t } = useTranslation(['classes', 'registrations'])
  const {
    availability,
    bookings,
    branch,
    category,
    description,
    instructor,
    startsAt,
    endsAt,
    waitlistCount,
    whatToBring,
  } = classSession
  const { timezone } = branch
  const waitlistTags =
    availability === 'full' && waitlistCount > 0
      ? [{ label: t('waiting', { count: waitlistCount }) }]
      : []

  return (
    <>
      <CategoryArtwork category={category} />
      <View style={styles.heading}>
        <CategoryLabel category={category} detail={formatAgeRange(classSession)} />
        <Text role="heading" variant="headline">
          {classSession.title}
        </Text>
        {description ? <Text color="textSecondary">{description}</Text> : null}
        <TagList tags={[getAvailabilityTag(classSession), ...waitlistTags]} />
      </View>

      {bookings.length > 0 && <SectionHeader title={t('detail.bookings')} />}
      {bookings.map((booking) => (
        <ListRow
          key={booking.registrationId}
          title={booking.person.firstName}
          leading={
            <Avatar
              name={booking.person.firstName}
              colorIndex={booking.person.colorIndex}
              size={24}
            />
          }
          trailing={<Tag {...getBookingTag(booking)} />}
        />
      ))}
      {bookings
        .filter(({ canDecline }) => canDecline)
        .map(({ registrationId, person }) => (
          <PromotionNotice
            key={registrationId}
            variant="spot"
            registrationId={registrationId}
            title={classSession.title}
            names={person.firstName}
            message={t('registrations:notices.latePromotion', { names: person.firstName })}
          />
        ))}
      <WaitlistWarnings items={bookings} />
      <WeeklySection classSession={classSession} onStart={onStartWeekly} />

      <SectionHeader title={t('detail.details')} />
      <ListRow
        icon="calendar-blank-outline"
        title={formatDate(startsAt, timezone, 'full')}
        subtitle={joinDetails(
          formatTimeRange(startsAt, endsAt, timezone),
          t('detail.duration', { minutes: classSession.durationMin }),
        )}
      />
      <ListRow icon="map-marker-outline" title={branch.name} subtitle={classSession.room} />
      {instructor ? (
        <ListRow
          icon="whistle-outline"
          title={instructor}
          subtitle={t(classSession.regularInstructor === null ? 'instructor' : 'substitute.label')}
          trailing={<FavoriteButton classSession={classSession} kind="instructor" />}
        />
      ) : null}
      {whatToBring ? (
        <ListRow
          icon="bag-personal-outline"
          title={t('detail.whatToBring')}
          subtitle={whatToBring}
        />
      ) : null}
      {availability !== 'offering_cancelled' && (
        <ListRow
          icon="calendar-remove-outline"
          title={t('detail.cancelDeadline')}
          subtitle={
            classSession.isPastCancelDeadline
              ? t('detail.cancelDeadlinePassed')
              : formatDateTime(classSession.cancelDeadline, timezone)
          }
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
})
