import { useTranslation } from 'react-i18next'

import type { MembershipAction, MembershipManagement } from '../../api/generated'
import { DocumentsRow } from '../../checkout/documents'
import { ListRow, SectionHeader, type IconName } from '../../components'
import { formatCalendarDate } from '../../formatting'

type Props = {
  management: MembershipManagement
  onSelectAction: (action: MembershipAction) => void
}

export function ManageSection({ management, onSelectAction }: Props) {
  const { t } = useTranslation('membership')
  const { actions, typeOptions, maxHoldMonths, wouldEndOn, isBilled } = management

  function renderAction(action: MembershipAction, icon: IconName, subtitle: string | null) {
    if (!actions.includes(action)) return null
    return (
      <ListRow
        chevron
        icon={icon}
        title={t(`actions.${action}.title`)}
        subtitle={subtitle}
        onPress={() => onSelectAction(action)}
      />
    )
  }

  return (
    <>
      <SectionHeader title={t('manage.title')} />
      {renderAction('renew', 'autorenew', t('manage.renewHint'))}
      {renderAction(
        'change_type',
        'swap-horizontal',
        typeOptions.map(({ name }) => name).join(', '),
      )}
      {renderAction(
        'hold',
        'pause-circle-outline',
        t('manage.holdLimit', { count: maxHoldMonths }),
      )}
      {!isBilled && actions.includes('cancel') && (
        <ListRow
          icon="information-outline"
          title={t('manage.notBilled')}
          subtitle={t('manage.notBilledHint')}
        />
      )}
      <DocumentsRow />
      {renderAction(
        'cancel',
        'close-circle-outline',
        wouldEndOn && t('manage.wouldEnd', { date: formatCalendarDate(wouldEndOn) }),
      )}
    </>
  )
}
