import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { PersonDetailResponse } from '../../../api/generated'
import { ListRow, SectionHeader } from '../../../components'
import { joinDetails } from '../../../formatting'

type Props = { person: PersonDetailResponse }

export function HealthSection({ person }: Props) {
  const { t } = useTranslation(['family', 'health'])
  const navigation = useNavigation()
  const { id: personId, health, immunizations } = person
  const medications = health.medications.map(({ name, dose }) => (dose ? `${name}, ${dose}` : name))
  const rows = [
    { section: 'allergies', icon: 'alert-circle-outline', summary: health.allergies.join('\n') },
    { section: 'medications', icon: 'pill', summary: medications.join('\n') },
    { section: 'conditions', icon: 'heart-pulse', summary: health.conditions },
  ] as const
  const fileCount = immunizations.filter(({ fileUrl }) => fileUrl !== null).length
  const immunizationSummary = joinDetails(
    immunizations.length > 0 && t('immunizations.recordCount', { count: immunizations.length }),
    fileCount > 0 && t('immunizations.fileCount', { count: fileCount }),
  )

  return (
    <>
      <SectionHeader title={t('health.title')} />
      {rows.map(({ section, icon, summary }) => (
        <ListRow
          key={section}
          chevron
          icon={icon}
          title={t(`health:${section}.title`)}
          subtitle={summary || t('health.none')}
          onPress={() => navigation.navigate('HealthForm', { personId, section })}
        />
      ))}
      <ListRow
        chevron
        icon="needle"
        title={t('immunizations.title')}
        subtitle={immunizationSummary || t('health.none')}
        onPress={() => navigation.navigate('Immunizations', { personId })}
      />
    </>
  )
}
