import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useGetAccountQuery } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { buildPasswordChangeUrl } from '../../api/oauth'
import {
  Avatar,
  Header,
  ListRow,
  ListSkeleton,
  PersonPhotoRow,
  QueryView,
  Screen,
  ScrollContent,
  SectionHeader,
  useExternalApps,
} from '../../components'
import { formatFullName } from '../../formatting'
import { usePlatformServices } from '../../platform/PlatformServicesContext'
import { EmailRow } from './EmailRow'
import { OtherDevicesRow } from './OtherDevicesRow'
import { PhoneSheet } from './PhoneSheet'

export function AccountScreen() {
  const { t } = useTranslation('account')
  const { apiUrl } = usePlatformServices()
  const { openWebPage } = useExternalApps()
  const me = useMe()
  const query = useGetAccountQuery()
  const [isEditingPhone, setIsEditingPhone] = useState(false)
  const { firstName, personId } = me
  const { colorIndex, memberNumber } = me.householdMembers.find(({ id }) => id === personId) ?? {}

  return (
    <Screen header={<Header title={t('title')} />}>
      <QueryView query={query} skeleton={<ListSkeleton leading="avatar" />}>
        {(account) => (
          <ScrollContent onRefresh={query.refetch}>
            <ListRow
              leading={
                <Avatar
                  name={firstName}
                  colorIndex={colorIndex}
                  photoUri={account.photoUri}
                  size={68}
                />
              }
              title={formatFullName(me)}
              titleVariant="heading"
              subtitle={t('memberNumber', { number: memberNumber })}
            />
            <PersonPhotoRow
              person={{ id: personId, firstName, colorIndex, photoUri: account.photoUri }}
            />

            <SectionHeader title={t('sections.contact')} />
            <ListRow
              chevron
              icon="phone-outline"
              title={t('phone.title')}
              subtitle={account.phone ?? t('phone.missing')}
              onPress={() => setIsEditingPhone(true)}
            />
            <EmailRow account={account} />

            <SectionHeader title={t('sections.security')} />
            <ListRow
              chevron
              icon="lock-outline"
              title={t('password.title')}
              subtitle={t('password.summary')}
              onPress={() => openWebPage(buildPasswordChangeUrl(apiUrl, account.email))}
            />
            <OtherDevicesRow />
            {isEditingPhone && (
              <PhoneSheet
                account={account}
                reloadAccount={() => query.refetch().unwrap()}
                onClose={() => setIsEditingPhone(false)}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  )
}
