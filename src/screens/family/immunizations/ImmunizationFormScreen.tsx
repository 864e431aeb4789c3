import { useTranslation } from 'react-i18next'

import type { ScreenProps } from '../../../navigation/params'
import { PersonFrame } from '../PersonFrame'
import { RemovedRecord } from '../RemovedRecord'
import { ImmunizationForm } from './ImmunizationForm'

export function ImmunizationFormScreen({ route }: ScreenProps<'ImmunizationForm'>) {
  const { personId, immunizationId } = route.params
  const { t } = useTranslation('family')
  return (
    <PersonFrame personId={personId} title={t('immunizations.formTitle')}>
      {(person) => {
        const immunization = person.immunizations.find(({ id }) => id === immunizationId)
        if (immunizationId && !immunization) return <RemovedRecord />
        return <ImmunizationForm person={person} immunization={immunization} />
      }}
    </PersonFrame>
  )
}
