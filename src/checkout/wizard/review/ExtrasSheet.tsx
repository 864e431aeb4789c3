import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useUpdateExtrasMutation, type CheckoutState } from '../../../api/generated'
import {
  BottomSheet,
  Button,
  Checkbox,
  Chip,
  ErrorNotice,
  Text,
  toggleValue,
  useOfflineReason,
} from '../../../components'
import { ChipGroup } from '../../../components/selection/ChipGroup'
import { formatPrice, joinDetails } from '../../../formatting'
import { getOrderId, listOrderItems } from '../../orderItems'
import { formatItemCount, getItemName } from './orderText'

type Props = { checkout: CheckoutState; onClose: () => void }

/** Returns each extra that each person can take in each item. */
function listOptions(checkout: CheckoutState) {
  return listOrderItems(checkout).flatMap(({ registration, participants, extras }) =>
    participants.flatMap(({ personId, extraIds }) =>
      extras.map((extra) => ({
        key: `${registration.id}/${personId}/${extra.id}`,
        registration,
        personId,
        extra,
        isSaved: extraIds.includes(extra.id),
      })),
    ),
  )
}

export function ExtrasSheet({ checkout, onClose }: Props) {
  const { t } = useTranslation(['wizard', 'common'])
  const offlineReason = useOfflineReason()
  const [updateExtras, { error, isLoading }] = useUpdateExtrasMutation()
  const options = listOptions(checkout)
  const [selectedKeys, setSelectedKeys] = useState(
    options.filter(({ isSaved }) => isSaved).map(({ key }) => key),
  )
  const selectedOptions = options.filter(({ key }) => selectedKeys.includes(key))
  const { currency } = checkout.registration.branch

  async function saveExtras() {
    const selections = checkout.items.flatMap(({ registrationId, participants }) =>
      participants.map(({ personId }) => ({
        registrationId,
        personId,
        extraIds: selectedOptions
          .filter(
            (option) => option.registration.id === registrationId && option.personId === personId,
          )
          .map(({ extra }) => extra.id),
      })),
    )
    const result = await updateExtras({ id: getOrderId(checkout), extrasUpdate: { selections } })
    if (!result.error) onClose()
  }

  function renderPerson(extraName: string, id: string, firstName: string) {
    const personOptions = options.filter(
      ({ extra, personId }) => extra.name === extraName && personId === id,
    )
    if (personOptions.length === 0) return null
    const keys = personOptions.map(({ key }) => key)
    const chosenOptions = personOptions.filter((option) => selectedOptions.includes(option))
    const pricedOptions = chosenOptions.length > 0 ? chosenOptions : personOptions
    const otherKeys = selectedKeys.filter((key) => !keys.includes(key))
    return (
      <View key={id}>
        <Checkbox
          flush
          label={firstName}
          description={
            keys.length > 1
              ? formatItemCount(
                  pricedOptions.length,
                  personOptions.map(({ registration }) => registration),
                )
              : undefined
          }
          value={formatPrice(
            pricedOptions.reduce((sum, { extra }) => sum + extra.priceCents, 0),
            currency,
          )}
          checked={chosenOptions.length > 0}
          onChange={(isChecked) => setSelectedKeys(isChecked ? [...otherKeys, ...keys] : otherKeys)}
        />
        {keys.length > 1 && chosenOptions.length > 0 && (
          <ChipGroup hideLabel role="group" label={joinDetails(extraName, firstName)}>
            {personOptions.map(({ key, registration }) => (
              <Chip
                key={key}
                role="checkbox"
                label={getItemName(registration)}
                selected={selectedKeys.includes(key)}
                onPress={() => setSelectedKeys(toggleValue(selectedKeys, key))}
              />
            ))}
          </ChipGroup>
        )}
      </View>
    )
  }

  return (
    <BottomSheet
      visible
      padded
      title={t('extras.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('common:save')}
            loading={isLoading}
            disabledReason={offlineReason}
            onPress={saveExtras}
          />
        </>
      }>
      {[...new Set(options.map(({ extra }) => extra.name))].map((extraName) => (
        <View key={extraName} role="group" aria-label={extraName}>
          <Text role="heading" variant="label" color="textSecondary">
            {extraName}
          </Text>
          {checkout.participants.map(({ id, firstName }) => renderPerson(extraName, id, firstName))}
        </View>
      ))}
    </BottomSheet>
  )
}
