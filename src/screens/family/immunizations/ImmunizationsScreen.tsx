import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Button, EmptyState, ListRow, ScreenFooter, ScrollContent, Tag } from '../../../components'
import { formatCalendarDate } from '../../../formatting'
import type { ScreenProps } from '../../../navigation/params'
import { PersonFrame } from '../PersonFrame'
import { PersonIntro } from '../PersonIntro'

export function ImmunizationsScreen({ route }: ScreenProps<'Immunizations'>) {
  const { personId } = route.params
  const { t } = useTranslation('family')
  const navigation = useNavigation()
  const openForm = (immunizationId?: string) =>
    navigation.navigate('ImmunizationForm', { personId, immunizationId })

  return (
    <PersonFrame personId={personId} title={t('immunizations.title')}>
      {(person, refetch) => (
        <>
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
            {person.immunizations.length === 0 && (
              <EmptyState icon="needle" message={t('immunizations.empty')} />
            )}
          </ScrollContent>
          <ScreenFooter>
            <Button icon="plus" label={t('immunizations.add')} onPress={() => openForm()} />
          </ScreenFooter>
        </>
      )}
    </PersonFrame>
  )
}
