import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { RosterPerson, SafetySheetResponse } from '../../../api/generated'
import { Avatar, EmptyState, ListRow, type TagProps } from '../../../components'
import { formatFullName, joinDetails } from '../../../formatting'
import { selectSheetSet } from '../../../redux/attendance/selectors'
import { useAppSelector } from '../../../redux/hooks'
import { useIsCompactLayout } from '../../../theme'
import { RosterList, type RosterTabProps } from './RosterList'

export function HealthTab(props: RosterTabProps) {
  const { t } = useTranslation('attendance')
  const navigation = useNavigation()
  const isCompact = useIsCompactLayout()
  const { session, persons } = props.roster
  const sheetSet = useAppSelector((state) => selectSheetSet(state, session.id))
  const sheets = new Map(sheetSet?.sheets.map((sheet) => [sheet.personId, sheet]))
  const emptyReason = persons.every(({ id }) => sheets.has(id)) ? 'none' : 'unknown'

  function renderPerson(person: RosterPerson) {
    const sheet = sheets.get(person.id)
    return (
      <ListRow
        chevron
        leading={!isCompact && <Avatar name={formatFullName(person)} size={40} />}
        title={formatFullName(person)}
        titleVariant="heading"
        subtitle={sheet?.conditions}
        tags={sheet && getHealthTags(sheet)}
        onPress={() =>
          navigation.navigate('SafetySheet', { sessionId: session.id, personId: person.id })
        }
      />
    )
  }

  return (
    <RosterList
      {...props}
      persons={persons.filter(({ id }) => sheets.get(id)?.hasHealthAlert)}
      renderPerson={renderPerson}
      empty={
        <EmptyState
          icon="heart-outline"
          title={t(`health.${emptyReason}.title`)}
          message={t(`health.${emptyReason}.message`)}
        />
      }
    />
  )
}

function getHealthTags({ allergies, medications }: SafetySheetResponse): TagProps[] {
  return [
    ...allergies.map((label): TagProps => ({ label, tone: 'error', icon: 'alert-circle-outline' })),
    ...medications.map(({ name, dose }): TagProps => ({
      label: joinDetails(name, dose),
      tone: 'warning',
      icon: 'pill',
    })),
  ]
}
