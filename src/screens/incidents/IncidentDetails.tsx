import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { IncidentResponse } from '../../api/generated'
import { ListRow, PhotoPreview, Row, SectionHeader, Text } from '../../components'
import { formatDate, formatTime } from '../../formatting'
import { spacing } from '../../theme'
import { IncidentHeading } from './IncidentHeading'

type Props = { incident: IncidentResponse }

export function IncidentDetails({ incident }: Props) {
  const { t } = useTranslation('incidents')
  const { occurredAt, timezone, peopleInvolved, photoUrls } = incident
  return (
    <>
      <Row style={styles.heading}>
        <IncidentHeading incident={incident} titleVariant="title">
          <Text variant="bodySmall" color="textSecondary">
            {t('detail.reportedBy', { name: incident.reporterName })}
          </Text>
        </IncidentHeading>
      </Row>
      <ListRow
        icon="clock-outline"
        title={formatDate(occurredAt, timezone, 'full')}
        subtitle={formatTime(occurredAt, timezone)}
      />
      <ListRow
        icon="map-marker-outline"
        title={incident.location}
        subtitle={incident.sessionTitle}
      />
      {peopleInvolved ? (
        <ListRow
          icon="account-multiple-outline"
          title={peopleInvolved}
          subtitle={t('fields.peopleInvolved')}
        />
      ) : null}
      <SectionHeader title={t('fields.description')} />
      <View style={styles.description}>
        <Text selectable>{incident.description}</Text>
        {photoUrls.length > 0 && (
          <View style={styles.photos}>
            {photoUrls.map((url, index) => (
              <PhotoPreview
                key={url}
                attachment={{ url, mimeType: 'image/*' }}
                name={t('detail.photo', { number: index + 1 })}
                size={88}
              />
            ))}
          </View>
        )}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.gutter },
  description: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})
