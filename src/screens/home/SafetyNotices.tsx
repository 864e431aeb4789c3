import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Notice } from '../../components'
import { useSyncedPart } from '../../redux/offline/useSyncedPart'
import { MissingPhoneNotice } from '../../safety/MissingPhoneNotice'

/** Incident summaries to acknowledge, and registered children with no adult's phone on file. */
export function SafetyNotices() {
  const { t } = useTranslation('incidents')
  const navigation = useNavigation()
  const { data: alerts } = useSyncedPart('safetyAlerts')
  if (!alerts) return null

  const childNames = alerts.childrenWithoutPhone.map(({ firstName }) => firstName)
  return (
    <>
      {alerts.unacknowledgedSummaries.map(({ id, person }) => (
        <Notice
          key={id}
          tone="warning"
          title={t('guardian.heading', { name: person.firstName })}
          message={t('guardian.request')}
          action={{
            label: t('guardian.read'),
            onPress: () => navigation.navigate('GuardianSummary', { summaryId: id }),
          }}
        />
      ))}
      {childNames.length > 0 && <MissingPhoneNotice childNames={childNames} />}
    </>
  )
}
