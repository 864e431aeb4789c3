import { useTranslation } from 'react-i18next'

import type { ProgramDetail } from '../../api/generated'
import { ListRow } from '../../components'
import { formatList } from '../../formatting'
import { MeetingList } from '../../offerings/MeetingList'
import { PriceRows } from './PriceRows'

type Props = { program: ProgramDetail }

export function ProgramRows({ program }: Props) {
  const { t } = useTranslation('programs')
  const { meetings, formTitles, membershipTypesAllowed, branch } = program
  const instructors = [...new Set(meetings.flatMap(({ instructor }) => instructor ?? []))]

  return (
    <>
      {instructors.length > 0 && (
        <ListRow icon="whistle-outline" title={t('ledBy')} subtitle={formatList(instructors)} />
      )}
      <PriceRows program={program} />
      {formTitles.length > 0 && (
        <ListRow icon="file-sign" title={t('forms')} subtitle={formTitles.join('\n')} />
      )}
      {membershipTypesAllowed.length > 0 && (
        <ListRow
          icon="card-account-details-outline"
          title={t('memberships')}
          subtitle={formatList(membershipTypesAllowed)}
        />
      )}
      {meetings.length > 1 && <MeetingList meetings={meetings} timeZone={branch.timezone} />}
    </>
  )
}
