import { useTranslation } from 'react-i18next'

import { Header, Screen } from '../../components'
import type { ScreenProps } from '../../navigation/params'
import { PersonForm } from './PersonForm'
import { PersonFrame } from './PersonFrame'

export function PersonFormScreen({ route }: ScreenProps<'PersonForm'>) {
  const { personId } = route.params
  const { t } = useTranslation('family')
  if (personId === undefined) {
    return (
      <Screen header={<Header title={t('person.add')} />}>
        <PersonForm />
      </Screen>
    )
  }
  return (
    <PersonFrame personId={personId} title={t('person.edit')}>
      {(person) => <PersonForm person={person} />}
    </PersonFrame>
  )
}
