import { useTranslation } from 'react-i18next'

import type { ScreenProps } from '../../../navigation/params'
import { PersonFrame } from '../PersonFrame'
import { RemovedRecord } from '../RemovedRecord'
import { ContactForm } from './ContactForm'

export function ContactFormScreen({ route }: ScreenProps<'ContactForm'>) {
  const { personId, role, contactId } = route.params
  const { t } = useTranslation('family')
  return (
    <PersonFrame personId={personId} title={contactId ? t('contacts.edit') : t('contacts.add')}>
      {(person) => {
        const contact = person.contacts.find(({ id }) => id === contactId)
        if (contactId && !contact) return <RemovedRecord />
        return <ContactForm person={person} defaultRole={role} contact={contact} />
      }}
    </PersonFrame>
  )
}
