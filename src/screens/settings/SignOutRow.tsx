import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet, ListRow, Notice } from '../../components'
import { selectUnsyncedCount } from '../../redux/attendance/selectors'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { signOut } from '../../redux/session'

export function SignOutRow() {
  const { t } = useTranslation('settings')
  const dispatch = useAppDispatch()
  const unsyncedCount = useAppSelector(selectUnsyncedCount)
  const hasIncidentDraft = useAppSelector((state) => state.encrypted.incidentDraft !== null)
  const hasUnsyncedChanges = unsyncedCount > 0 || hasIncidentDraft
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
        destructive={hasUnsyncedChanges}
        confirmLabel={t(hasUnsyncedChanges ? 'signOut.discard' : 'signOut.action')}
        cancelLabel={t('signOut.cancel')}
        onConfirm={() => dispatch(signOut())}
        onClose={() => setIsSheetOpen(false)}>
        {unsyncedCount > 0 && (
          <Notice
            tone="warning"
            title={t('signOut.unsyncedTitle', { count: unsyncedCount })}
            message={t('signOut.unsyncedMessage')}
          />
        )}
        {hasIncidentDraft && (
          <Notice
            tone="warning"
            title={t('signOut.draftTitle')}
            message={t('signOut.draftMessage')}
          />
        )}
      </ConfirmSheet>
    </>
  )
}
