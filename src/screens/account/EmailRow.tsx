import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { AccountResponse } from '../../api/generated'
import { ListRow, Notice, useSnackbar, WriteNotice } from '../../components'
import { spacing } from '../../theme'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'
import { EmailChangeSheet } from './EmailChangeSheet'

type Props = { account: AccountResponse }

export function EmailRow({ account }: Props) {
  const { t } = useTranslation(['account', 'requests'])
  const showSnackbar = useSnackbar()
  const cancellation = useIdempotentWrite('cancelEmailChange', {
    onSuccess: () => showSnackbar(t('email.cancelled')),
  })
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function cancelChange() {
    cancellation.send({}, t('requests:subjects.emailChangeCancellation'))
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
      <WriteNotice write={cancellation} style={styles.notice} />
      {isSheetOpen && <EmailChangeSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
})
