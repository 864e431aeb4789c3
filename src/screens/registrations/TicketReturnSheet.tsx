import { useTranslation } from 'react-i18next'

import { useGetTicketReturnQuoteQuery, type RegistrationResponse } from '../../api/generated'
import {
  ConfirmSheet,
  ListSkeleton,
  QueryView,
  useOfflineReason,
  useSnackbar,
} from '../../components'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'
import { RefundNotice } from './RefundNotice'

type Props = {
  registration: RegistrationResponse
  ticketId: string
  name: string
  onClose: () => void
}

export function TicketReturnSheet({ registration, ticketId, name, onClose }: Props) {
  const { id, title, branch } = registration
  const { t } = useTranslation(['registrations', 'requests'])
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const quoteQuery = useGetTicketReturnQuoteQuery({ id, ticketId })
  const write = useIdempotentWrite('returnTicket', {
    scope: id,
    onSuccess() {
      onClose()
      showSnackbar(t('ticketReturn.success'))
    },
  })

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('ticketReturn.title')}
      subtitle={title}
      message={t('ticketReturn.message', { name })}
      confirmLabel={t('ticketReturn.confirm')}
      cancelLabel={t('cancel.dismiss')}
      write={write}
      disabledReason={
        offlineReason ?? (quoteQuery.currentData ? undefined : t('ticketReturn.loading'))
      }
      onConfirm={() => write.send({ id, ticketId }, t('requests:subjects.ticketReturn', { title }))}
      onClose={onClose}>
      <QueryView query={quoteQuery} skeleton={<ListSkeleton rowCount={1} />}>
        {(quote) => <RefundNotice {...quote} lostDiscountCents={0} currency={branch.currency} />}
      </QueryView>
    </ConfirmSheet>
  )
}
