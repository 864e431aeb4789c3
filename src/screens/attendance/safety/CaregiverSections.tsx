import { useTranslation } from 'react-i18next'

import type { SafetySheetResponse } from '../../../api/generated'
import { CallButton, ListRow, SectionHeader } from '../../../components'
import { joinDetails } from '../../../formatting'
import { describeContact } from '../../../safety/describeContact'

type Props = { sheet: SafetySheetResponse }

export function CaregiverSections({ sheet: { guardians, otherContacts } }: Props) {
  const { t } = useTranslation('safety')
  const hasGuardians = guardians.length > 0
  return (
    <>
      {hasGuardians && <SectionHeader title={t('sheet.guardians')} />}
      {guardians.map(({ personId, name, phone, isPickup }) => (
        <ListRow
          key={personId}
          title={name}
          subtitle={joinDetails(
            t(isPickup ? 'rights.pickup' : 'rights.noPickup'),
            phone || t('rights.noPhone'),
          )}
          trailing={phone ? <CallButton name={name} phone={phone} /> : null}
        />
      ))}
      <SectionHeader title={t(hasGuardians ? 'sheet.otherContacts' : 'sheet.contacts')} />
      {otherContacts.length === 0 && (
        <ListRow title={t('sheet.none')} titleVariant="body" titleColor="textSecondary" />
      )}
      {otherContacts.map((contact) => (
        <ListRow
          key={contact.id}
          title={contact.name}
          subtitle={describeContact(contact)}
          trailing={contact.phone ? <CallButton name={contact.name} phone={contact.phone} /> : null}
        />
      ))}
    </>
  )
}
