import { useTranslation } from 'react-i18next'

import type { PickupAdultResponse } from '../../../api/generated'
import { CallButton, ListRow, SectionHeader } from '../../../components'
import { joinDetails } from '../../../formatting'

type Props = { title: string; contacts: PickupAdultResponse[] }

export function ContactSection({ title, contacts }: Props) {
  const { t } = useTranslation('attendance')
  return (
    <>
      <SectionHeader title={title} />
      {contacts.length === 0 && (
        <ListRow title={t('safety.noContacts')} titleVariant="body" titleColor="textSecondary" />
      )}
      {contacts.map(({ id, name, phone, relationship }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={joinDetails(relationship ?? t('pickup.householdHead'), phone)}
          trailing={phone ? <CallButton name={name} phone={phone} /> : null}
        />
      ))}
    </>
  )
}
