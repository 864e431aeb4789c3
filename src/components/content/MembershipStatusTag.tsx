import { useTranslation } from 'react-i18next'

import type { MembershipStatus } from '../../api/generated'
import { Tag } from './Tag'

const STATUS_TONES = { active: 'success', on_hold: 'warning', expired: 'error' } as const

type Props = { status: MembershipStatus }

export function MembershipStatusTag({ status }: Props) {
  const { t } = useTranslation('family')
  return <Tag label={t(`membership.statuses.${status}`)} tone={STATUS_TONES[status]} />
}
