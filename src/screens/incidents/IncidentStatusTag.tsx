import { useTranslation } from 'react-i18next'

import type { IncidentStatus } from '../../api/generated'
import { Tag } from '../../components'
import { STATUS_TONES } from './incidentOptions'

type Props = { status: IncidentStatus }

export function IncidentStatusTag({ status }: Props) {
  const { t } = useTranslation('incidents')
  return <Tag label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />
}
