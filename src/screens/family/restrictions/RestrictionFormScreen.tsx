import { useTranslation } from 'react-i18next'

import type { ScreenProps } from '../../../navigation/params'
import { PersonFrame } from '../PersonFrame'
import { RestrictionForm } from './RestrictionForm'

export function RestrictionFormScreen({ route }: ScreenProps<'RestrictionForm'>) {
  const { t } = useTranslation('safety')
  return (
    <PersonFrame personId={route.params.personId} title={t('restrictions.title')}>
      {(person) => <RestrictionForm person={person} />}
    </PersonFrame>
  )
}
