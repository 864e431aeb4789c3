import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useGetPersonCaregiversQuery } from '../../../api/generated'
import { ListRow, ListSkeleton, Notice, SectionHeader } from '../../../components'
import { joinDetails } from '../../../formatting'
import { describeContact } from '../../../safety/describeContact'
import { MissingPhoneNotice } from '../../../safety/MissingPhoneNotice'

type Props = { personId: string; firstName: string }

/** A child's emergency contacts and pickup adults. Changes are saved at once, outside the wizard. */
export function ParticipantContacts({ personId, firstName }: Props) {
  const { t } = useTranslation(['safety', 'common'])
  const navigation = useNavigation()
  const { currentData: caregivers, error, refetch } = useGetPersonCaregiversQuery({ personId })
  const openForm = (contactId?: string) =>
    navigation.navigate('ContactForm', { personId, role: 'emergency', contactId })

  if (!caregivers) {
    if (!error) return <ListSkeleton rowCount={1} />
    const action = { label: t('common:retry'), onPress: refetch }
    return <Notice tone="warning" message={t('wizard.unavailable')} action={action} />
  }
  if (!caregivers.isMinor) return null

  const head = caregivers.pickupAdults.find(({ relationship }) => relationship === null)
  return (
    <>
      {caregivers.isPhoneMissing && <MissingPhoneNotice childNames={[firstName]} />}
      <View>
        <SectionHeader flush title={t('wizard.title')} />
        {head && (
          <ListRow flush title={head.name} subtitle={joinDetails(t('rights.pickup'), head.phone)} />
        )}
        {[...caregivers.contacts, ...caregivers.restrictedContacts].map((contact) => (
          <ListRow
            key={contact.id}
            flush
            chevron
            title={contact.name}
            subtitle={
              caregivers.restrictedContacts.includes(contact)
                ? t('restrictions.title')
                : describeContact(contact)
            }
            onPress={() => openForm(contact.id)}
          />
        ))}
        <ListRow
          flush
          icon="plus"
          title={t('wizard.add', { name: firstName })}
          titleColor="link"
          onPress={() => openForm()}
        />
      </View>
    </>
  )
}
