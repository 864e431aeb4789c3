import { useTranslation } from 'react-i18next'

import type { ScreenProps } from '../../../navigation/params'
import { PersonFrame } from '../PersonFrame'
import { HealthForm } from './HealthForm'

export function HealthFormScreen({ route }: ScreenProps<'HealthForm'>) {
  const { personId, section } = route.params
  const { t } = useTranslation('health')
  return (
    <PersonFrame personId={personId} title={t(`${section}.title`)}>
      {(person) => <HealthForm person={person} section={section} />}
    </PersonFrame>
  )
}
