import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { EmptyState, ListRow, ScrollContent, Tag } from '../../../components'
import { formatCalendarDate } from '../../../formatting'
import type { ScreenProps } from '../../../navigation/params'
import { AddButton } from '../AddButton'
import { PersonFrame } from '../PersonFrame'
import { PersonIntro } from '../PersonIntro'

export function ImmunizationsScreen({ route }: ScreenProps<'Immunizations'>) {
  const { personId } = route.params
  const { t } = useTranslation('family')
  const navigation = useNavigation()
  const openForm = (immunizationId?: string) =>
    navigation.navigate('ImmunizationForm', { personId, immunizationId })
  const addAction = { label: t('immunizations.add'), onPress: () => openForm() }

  return (
    <PersonFrame personId={personId} title={t('immunizations.title')}>
      {(person, refetch) => (
        <ScrollContent onRefresh={refetch}>
          <PersonIntro person={person} description={t('immunizations.description')} />
          {person.immunizations.map(({ id, vaccine, date, fileUrl }) => (
            <ListRow
              key={id}
              chevron
              title={vaccine}
              subtitle={formatCalendarDate(date)}
              trailing={
                fileUrl !== null && <Tag icon="paperclip" label={t('immunizations.fileTag')} />
              }
              onPress={() => openForm(id)}
            />
          ))}
          {person.immunizations.length > 0 ? (
            <AddButton {...addAction} />
          ) : (
            <EmptyState icon="needle" message={t('immunizations.empty')} action={addAction} />
          )}
        </ScrollContent>
      )}
    </PersonFrame>
  )
}
