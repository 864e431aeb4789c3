import { useNavigation } from '@react-navigation/native'

import type { IncidentSummary } from '../../api/generated'
import { Row, Text } from '../../components'
import { formatTime, joinDetails } from '../../formatting'
import { IncidentHeading } from './IncidentHeading'

type Props = { incident: IncidentSummary }

export function IncidentRow({ incident }: Props) {
  const navigation = useNavigation()
  const { id, occurredAt, timezone, location, reporterName, description } = incident
  return (
    <Row onPress={() => navigation.navigate('IncidentDetail', { incidentId: id })}>
      <IncidentHeading incident={incident} titleVariant="heading">
        <Text variant="caption" color="textSecondary">
          {joinDetails(formatTime(occurredAt, timezone), location, reporterName)}
        </Text>
        <Text variant="bodySmall" numberOfLines={2}>
          {description}
        </Text>
      </IncidentHeading>
    </Row>
  )
}
