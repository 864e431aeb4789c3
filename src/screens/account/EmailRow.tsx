import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { getErrorMessage } from '../../api/errors'
import {
  useCancelEmailChangeMutation,
  useRequestEmailChangeMutation,
  type AccountResponse,
  type EmailInput,
} from '../../api/generated'
import { EmailSheet, ListRow, Notice, useSnackbar } from '../../components'
import { spacing } from '../../theme'

type Props = { account: AccountResponse }

export function EmailRow({ account }: Props) {
  const { t } = useTranslation('account')
  const showSnackbar = useSnackbar()
  const [requestEmailChange] = useRequestEmailChangeMutation()
  const [cancelEmailChange] = useCancelEmailChangeMutation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  async function sendLink(emailInput: EmailInput) {
    await requestEmailChange({ emailInput }).unwrap()
    setIsSheetOpen(false)
    showSnackbar(t('email.sent'))
  }

  async function cancelChange() {
    const { error } = await cancelEmailChange()
    showSnackbar(error ? getErrorMessage(error) : t('email.cancelled'))
  }

  return (
    <>
      <ListRow
        chevron
        icon="email-outline"
        title={t('email.title')}
        subtitle={account.email}
        onPress={() => setIsSheetOpen(true)}
      />
      {account.pendingEmail ? (
        <Notice
          tone="warning"
          icon="email-fast-outline"
          title={t('email.pendingTitle')}
          message={t('email.pendingMessage', { email: account.pendingEmail })}
          action={{ label: t('email.cancel'), onPress: cancelChange }}
          style={styles.notice}
        />
      ) : null}
      {isSheetOpen && (
        <EmailSheet
          title={t('email.change')}
          label={t('email.label')}
          hint={t('email.hint')}
          submitLabel={t('email.send')}
          onSubmit={sendLink}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
})
