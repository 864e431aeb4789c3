import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { isResponseError } from '../../api/errors'
import {
  Button,
  DetailSkeleton,
  FormLock,
  QueryView,
  ScreenFooter,
  ScrollContent,
  WriteNotice,
  useDiscardGuard,
  useOfflineReason,
} from '../../components'
import { formatCurrency } from '../../formatting'
import { PaymentMethodPicker } from '../../checkout/payments'
import { spacing } from '../../theme'
import { ChangeTimeSheet } from './ChangeTimeSheet'
import { PaymentOptionField } from './PaymentOptionField'
import { QuoteSummary } from './QuoteSummary'
import { RentalFields } from './RentalFields'
import { RentalPolicy } from './RentalPolicy'
import type { RentalTime } from './rentalTime'
import { RentalTimeRow } from './RentalTimeRow'
import { useRentalRequest, type RentalRequestOptions } from './useRentalRequest'

export function RentalForm(props: RentalRequestOptions) {
  const { t } = useTranslation('rentals')
  const { space } = props
  const { currency, timezone } = space.branch
  const isInstant = space.isApprovedInstantly
  const request = useRentalRequest(props)
  const { write } = request
  const { discardSheet } = useDiscardGuard(request.hasChanges && !write.isLocked)
  const offlineReason = useOfflineReason()
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false)
  const isTimeTaken = isResponseError(write.error, 'slot_unavailable')
  const changeTimeAction = { label: t('form.changeTime'), onPress: () => setIsTimeSheetOpen(true) }
  const amountDue = formatCurrency(request.dueOnApprovalCents ?? 0, currency)

  function selectTime(time: RentalTime) {
    request.changeTime(time)
    setIsTimeSheetOpen(false)
  }

  return (
    <>
      <QueryView query={request.quoteQuery} skeleton={<DetailSkeleton />}>
        {(quote) => (
          <>
            <ScrollContent>
              <FormLock isLocked={write.isLocked}>
                <RentalTimeRow
                  title={space.name}
                  branch={space.branch}
                  startsAt={quote.startsAt}
                  endsAt={quote.endsAt}
                  trailing={
                    <Button
                      variant="link"
                      label={t('form.change')}
                      aria-label={changeTimeAction.label}
                      onPress={changeTimeAction.onPress}
                    />
                  }
                />
                <RentalFields control={request.control} space={space} />
                <QuoteSummary quote={quote} currency={currency} />
                <PaymentOptionField
                  control={request.control}
                  quote={quote}
                  branch={space.branch}
                  isInstant={isInstant}
                />
                {request.paymentMethod && (
                  <PaymentMethodPicker paymentMethod={request.paymentMethod} />
                )}
                <RentalPolicy quote={quote} timeZone={timezone} isInstant={isInstant} />
              </FormLock>
            </ScrollContent>
            <WriteNotice
              write={write}
              errorAction={isTimeTaken ? changeTimeAction : undefined}
              style={styles.notice}
            />
            <ScreenFooter
              summary={{
                label: t(isInstant ? 'instant.dueNow' : 'price.dueOnApproval'),
                value: amountDue,
              }}>
              <Button
                label={t(isInstant ? 'instant.submit' : 'form.submit')}
                loading={write.isLocked}
                disabled={!request.canSubmit}
                disabledReason={space.requestDisabledReason ?? offlineReason}
                onPress={request.submitRequest}
              />
            </ScreenFooter>
          </>
        )}
      </QueryView>
      {isTimeSheetOpen && (
        <ChangeTimeSheet
          space={space}
          // The cached slots can still show a taken time as free, so it must not start selected.
          initialTime={isTimeTaken ? { ...request.time, hourCount: 0 } : request.time}
          onSelect={selectTime}
          onClose={() => setIsTimeSheetOpen(false)}
        />
      )}
      {discardSheet}
    </>
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
})
