import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet, ListRow } from '../../components'
import { useAppDispatch } from '../../redux/hooks'
import { signOut } from '../../redux/session'

export function SignOutRow() {
  const { t } = useTranslation('settings')
  const dispatch = useAppDispatch()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <>
      <ListRow
        icon="logout"
        title={t('signOut.action')}
        titleColor="error"
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        visible={isSheetOpen}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        cancelLabel={t('signOut.cancel')}
        onConfirm={() => dispatch(signOut())}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
}
