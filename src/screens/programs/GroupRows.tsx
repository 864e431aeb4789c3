import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { ProgramGroupDetail } from '../../api/generated'
import { AvatarStack, ListRow, SectionHeader } from '../../components'
import { formatAgeRange, formatPrice, joinDetails } from '../../formatting'
import { formatGroupOption } from '../../offerings/groupText'
import { convertProgramToOffering } from '../../offerings/Offering'
import { getCardTag } from '../../offerings/offeringTags'
import { formatMeetingPattern } from '../../offerings/scheduleText'

type Props = { group: ProgramGroupDetail }

export function GroupRows({ group }: Props) {
  const { t } = useTranslation(['programs', 'offerings'])
  const navigation = useNavigation()
  const { unit, programs, formTitles } = group

  return (
    <>
      <SectionHeader title={t(`offerings:group.${unit}.title`)} />
      {programs.map((program) => (
        <ListRow
          key={program.id}
          chevron
          title={joinDetails(
            formatGroupOption(unit, program, program.branch.timezone),
            program.label,
          )}
          subtitle={joinDetails(
            ...(unit === 'week'
              ? program.meetingPatterns.map(formatMeetingPattern)
              : [formatAgeRange(program)]),
            group.minPriceCents < group.maxPriceCents &&
              formatPrice(program.priceCents, program.branch.currency),
          )}
          tags={[getCardTag(convertProgramToOffering(program))]}
          trailing={
            <AvatarStack
              people={group.people.filter(({ id }) =>
                program.registrations.some(({ participants }) =>
                  participants.some((item) => item.id === id),
                ),
              )}
            />
          }
          onPress={() => navigation.navigate('ProgramDetail', { programId: program.id })}
        />
      ))}
      {formTitles.length > 0 && (
        <ListRow icon="file-sign" title={t('forms')} subtitle={formTitles.join('\n')} />
      )}
    </>
  )
}
