import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  usePreviewMembershipChangeQuery,
  type MembershipAction,
  type MembershipManagement,
} from '../../api/generated'
import {
  BottomSheet,
  Button,
  FormLock,
  ListSkeleton,
  QueryFallback,
  WriteNotice,
  useOfflineReason,
  useSnackbar,
} from '../../components'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'
import { ChangePreview } from './ChangePreview'
import { HoldPicker, type HoldChoice } from './HoldPicker'
import { TypePicker } from './TypePicker'

type Props = { action: MembershipAction; management: MembershipManagement; onClose: () => void }

/** The choices of one change, the server's preview of it, and its confirmation. */
export function ChangeSheet({ action, management, onClose }: Props) {
  const { t } = useTranslation('membership')
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const { typeOptions, holdOptions } = management
  const [membershipTypeId, setMembershipTypeId] = useState(
    action === 'renew'
      ? typeOptions.find(({ isCurrent, isTooSmall }) => isCurrent && !isTooSmall)?.id
      : undefined,
  )
  const [hold, setHold] = useState<HoldChoice | undefined>(() =>
    action === 'hold' ? { startsOn: holdOptions[0].startsOn, monthCount: 1 } : undefined,
  )

  const hasTypePicker = action === 'change_type' || action === 'renew'
  const isIncomplete = hasTypePicker && membershipTypeId === undefined
  const hasOtherType = typeOptions.some(({ isCurrent, isTooSmall }) => !isCurrent && !isTooSmall)
  const incompleteReason = t(hasOtherType ? 'types.choose' : 'types.noneFits')
  const change = { action, membershipTypeId, ...hold }
  const previewQuery = usePreviewMembershipChangeQuery(change, { skip: isIncomplete })
  const preview = previewQuery.isError ? undefined : previewQuery.currentData

  const write = useIdempotentWrite('changeMembership', {
    scope: action,
    onSuccess() {
      onClose()
      showSnackbar(t(`actions.${action}.done`))
    },
    onError() {
      // An error response can mean that the preview's date or amount is stale.
      if (!isIncomplete) previewQuery.refetch()
      return false
    },
  })

  function submitChange() {
    const membershipChangeInput = {
      ...change,
      expectedEffectiveOn: preview?.effectiveOn,
      expectedChargeCents: preview?.nextCharge?.amountCents ?? 0,
    }
    write.send({ membershipChangeInput }, t(`actions.${action}.title`))
  }

  return (
    <BottomSheet
      visible
      title={t(`actions.${action}.title`)}
      onClose={onClose}
      footer={
        <>
          <WriteNotice write={write} />
          <Button
            label={t(`actions.${action}.confirm`)}
            variant={action === 'cancel' ? 'destructive' : 'primary'}
            loading={write.isLocked}
            disabled={!preview && !write.isLocked}
            disabledReason={offlineReason ?? (isIncomplete ? incompleteReason : undefined)}
            onPress={submitChange}
          />
        </>
      }>
      <FormLock isLocked={write.isLocked}>
        {hasTypePicker && (
          <TypePicker
            management={management}
            canSelectCurrent={action === 'renew'}
            value={membershipTypeId}
            onChange={setMembershipTypeId}
          />
        )}
        {hold && <HoldPicker options={holdOptions} value={hold} onChange={setHold} />}
      </FormLock>
      {preview && <ChangePreview action={action} preview={preview} management={management} />}
      {!preview && !isIncomplete && (
        <QueryFallback query={previewQuery} skeleton={<ListSkeleton rowCount={2} />} />
      )}
    </BottomSheet>
  )
}
