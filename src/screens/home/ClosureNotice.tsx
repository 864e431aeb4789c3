import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { ClosureResponse } from '../../api/generated'
import { Notice, useNow } from '../../components'
import { formatPeriod, joinDetails } from '../../formatting'

type Props = { closure: ClosureResponse }

export function ClosureNotice({ closure }: Props) {
  const { t } = useTranslation('updates')
  const navigation = useNavigation()
  const now = useNow(60_000)
  const { id, branch, spaceName, startsAt, endsAt, reason, affectedSessions } = closure
  // The offline cache can hold a closure that has ended.
  if (Date.parse(endsAt) <= now) return null

  function describeAffectedSessions(): string | undefined {
    const count = affectedSessions.length
    if (count === 0) return undefined
    if (count > 1) return t('closure.affectedCount', { sessionCount: count })
    const [{ title, firstNames, isCancelled }] = affectedSessions
    const key = isCancelled ? 'closure.sessionCancelled' : 'closure.sessionEndsEarly'
    return t(key, { title, names: firstNames.join(', ') })
  }

  return (
    <Notice
      tone={spaceName === null || affectedSessions.length > 0 ? 'error' : 'warning'}
      icon="calendar-remove-outline"
      title={t('closure.noticeTitle', {
        name: spaceName ?? branch.name,
        period: formatPeriod(startsAt, endsAt, branch.timezone),
      })}
      message={joinDetails(reason, describeAffectedSessions()) || t('closure.unaffected')}
      action={{
        label: t('closure.details'),
        onPress: () => navigation.navigate('Closure', { closureId: id }),
      }}
    />
  )
}
