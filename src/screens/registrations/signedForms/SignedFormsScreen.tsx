import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useGetSignedFormsQuery, type SignedForm } from '../../../api/generated'
import { useMe } from '../../../api/MeContext'
import {
  Avatar,
  EmptyState,
  Header,
  ListRow,
  ListSkeleton,
  QueryList,
  Screen,
} from '../../../components'
import { formatDate } from '../../../formatting'
import type { ScreenProps } from '../../../navigation/params'
import { SignedFormSheet } from './SignedFormSheet'

export function SignedFormsScreen({ route }: ScreenProps<'SignedForms'>) {
  const { t } = useTranslation(['registrations', 'wizard'])
  const { homeBranch } = useMe()
  const query = useGetSignedFormsQuery({ id: route.params.registrationId })
  const [openForm, setOpenForm] = useState<SignedForm>()

  function describeSignature({ signature }: SignedForm): string {
    return t('wizard:forms.signed', {
      name: signature.signedName,
      date: formatDate(signature.signedAt, homeBranch.timezone, 'medium'),
    })
  }

  return (
    <Screen header={<Header title={t('signedForms.title')} />}>
      <QueryList
        query={query}
        getItems={({ forms }) => forms}
        getKey={({ signature }) => signature.id}
        renderItem={(form) => (
          <ListRow
            chevron
            leading={<Avatar name={form.person.firstName} colorIndex={form.person.colorIndex} />}
            title={t('signedForms.row', { title: form.title, name: form.person.firstName })}
            subtitle={describeSignature(form)}
            onPress={() => setOpenForm(form)}
          />
        )}
        empty={<EmptyState icon="file-sign" message={t('signedForms.empty')} />}
        skeleton={<ListSkeleton leading="avatar" />}
      />
      {openForm && (
        <SignedFormSheet
          form={openForm}
          signatureText={describeSignature(openForm)}
          onClose={() => setOpenForm(undefined)}
        />
      )}
    </Screen>
  )
}
