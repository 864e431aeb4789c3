import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import {
  useGetTransferOptionsQuery,
  type RegistrationResponse,
  type TransferOption,
} from '../../../api/generated'
import { useMe } from '../../../api/MeContext'
import { useRegistration } from '../../../api/storedQueries'
import {
  EmptyState,
  Header,
  ListSkeleton,
  QueryView,
  RadioRow,
  Screen,
  ScrollContent,
  Text,
} from '../../../components'
import { formatCurrency, formatDateRange, joinDetails } from '../../../formatting'
import type { ScreenProps } from '../../../navigation/params'
import { formatGroupOption } from '../../../offerings/groupText'
import { spacing } from '../../../theme'
import { TransferFooter } from './TransferFooter'

export function TransferScreen({ route }: ScreenProps<'Transfer'>) {
  const { registrationId, personId } = route.params
  const { t } = useTranslation('registrations')
  const name = useMe().householdMembers.find(({ id }) => id === personId)?.firstName ?? ''
  const registrationQuery = useRegistration(registrationId)
  const optionsQuery = useGetTransferOptionsQuery({ id: registrationId, personId })
  const [selectedId, setSelectedId] = useState<string>()

  function renderOption({ group, branch }: RegistrationResponse, option: TransferOption) {
    const { refId, label, disabledReason, differenceCents } = option
    const amount = formatCurrency(Math.abs(differenceCents), branch.currency)
    const difference =
      differenceCents === 0
        ? t('transfer.samePrice')
        : t(differenceCents > 0 ? 'transfer.more' : 'transfer.less', { amount })
    return (
      <RadioRow
        key={refId}
        label={formatGroupOption(group?.unit ?? 'week', option, branch.timezone)}
        description={joinDetails(label, disabledReason ?? difference)}
        disabled={disabledReason !== null}
        selected={refId === selectedId && disabledReason === null}
        onPress={() => setSelectedId(refId)}
      />
    )
  }

  function renderContent(registration: RegistrationResponse, options: TransferOption[]) {
    const { title, startsAt, endsAt, branch } = registration
    return (
      <>
        <ScrollContent onRefresh={optionsQuery.refetch}>
          <View style={styles.heading}>
            <Text role="heading" variant="headline">
              {t('transfer.heading', { name })}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {t('transfer.current', {
                title,
                dates: formatDateRange(startsAt, endsAt, branch.timezone),
              })}
            </Text>
          </View>
          <View role="radiogroup" aria-label={t('transfer.title')}>
            {options.map((option) => renderOption(registration, option))}
          </View>
        </ScrollContent>
        <TransferFooter
          registration={registration}
          personId={personId}
          name={name}
          option={options.find(
            ({ refId, disabledReason }) => refId === selectedId && !disabledReason,
          )}
        />
      </>
    )
  }

  return (
    <Screen header={<Header title={t('transfer.title')} />}>
      <QueryView query={registrationQuery} skeleton={<ListSkeleton />}>
        {(registration) => (
          <QueryView
            query={optionsQuery}
            skeleton={<ListSkeleton />}
            isEmpty={({ options }) => options.length === 0}
            empty={<EmptyState icon="calendar-remove-outline" message={t('transfer.empty')} />}>
            {({ options }) => renderContent(registration, options)}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, padding: spacing.gutter, paddingBottom: spacing.sm },
})
