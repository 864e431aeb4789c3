import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { MembershipAction, MembershipResponse } from '../../api/generated'
import { Notice, type Action } from '../../components'
import { formatCalendarDate } from '../../formatting'
import { spacing } from '../../theme'

type Props = { membership: MembershipResponse; onSelectAction: (action: MembershipAction) => void }

/** Shows the reason for an inactive status, and each scheduled change with an Undo button. */
export function StatusNotices({ membership, onSelectAction }: Props) {
  const { t } = useTranslation('membership')
  const { status, hold, typeChange, endsOn, management } = membership

  function getAction(action: MembershipAction, label: string): Action | undefined {
    if (!management?.actions.includes(action)) return undefined
    return { label, onPress: () => onSelectAction(action) }
  }

  return (
    <>
      {status === 'expired' && (
        <Notice
          tone="warning"
          message={t('notices.expired')}
          action={getAction('renew', t('notices.renew'))}
          style={styles.notice}
        />
      )}
      {status === 'on_hold' && !hold && (
        <Notice tone="warning" message={t('notices.suspended')} style={styles.notice} />
      )}
      {endsOn && (
        <Notice
          tone="warning"
          icon="close-circle-outline"
          message={t('notices.ending', { date: formatCalendarDate(endsOn) })}
          action={getAction('undo_cancellation', t('notices.undo'))}
          style={styles.notice}
        />
      )}
      {hold && (
        <Notice
          icon="pause-circle-outline"
          message={t('notices.hold', {
            first: formatCalendarDate(hold.startsOn, 'short'),
            last: formatCalendarDate(hold.endsOn, 'short'),
          })}
          action={getAction(
            'undo_hold',
            t(status === 'on_hold' ? 'notices.endEarly' : 'notices.undo'),
          )}
          style={styles.notice}
        />
      )}
      {typeChange && (
        <Notice
          icon="swap-horizontal"
          message={t('notices.typeChange', {
            type: typeChange.typeName,
            date: formatCalendarDate(typeChange.effectiveOn),
          })}
          action={getAction('undo_type_change', t('notices.undo'))}
          style={styles.notice}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.lg },
})
