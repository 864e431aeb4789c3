import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { CheckoutState } from '../../../api/generated'
import {
  BottomSheet,
  Button,
  Checkbox,
  Chip,
  FormLock,
  RemoteChangesNotice,
  Text,
  useOfflineReason,
  WriteNotice,
} from '../../../components'
import { ChipGroup } from '../../../components/selection/ChipGroup'
import { formatPrice, joinDetails } from '../../../formatting'
import { formatItemCount, getItemName } from './orderText'
import { useExtrasForm } from './useExtrasForm'

type Props = { checkout: CheckoutState; onClose: () => void }

export function ExtrasSheet({ checkout, onClose }: Props) {
  const { t } = useTranslation(['wizard', 'common'])
  const offlineReason = useOfflineReason()
  const { options, isSelected, setSelected, remoteChanges, saveExtras, write } = useExtrasForm(
    checkout,
    onClose,
  )
  const { currency } = checkout.registration.branch

  function renderPerson(extraName: string, id: string, firstName: string) {
    const personOptions = options.filter(
      ({ extra, personId }) => extra.name === extraName && personId === id,
    )
    if (personOptions.length === 0) return null
    const keys = personOptions.map(({ key }) => key)
    const chosenOptions = personOptions.filter(isSelected)
    const pricedOptions = chosenOptions.length > 0 ? chosenOptions : personOptions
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
          onChange={(isChecked) => setSelected(keys, isChecked)}
        />
        {keys.length > 1 && chosenOptions.length > 0 && (
          <ChipGroup hideLabel role="group" label={joinDetails(extraName, firstName)}>
            {personOptions.map((option) => (
              <Chip
                key={option.key}
                role="checkbox"
                label={getItemName(option.registration)}
                selected={isSelected(option)}
                onPress={() => setSelected([option.key], !isSelected(option))}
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
          <WriteNotice write={write} />
          <Button
            label={t('common:save')}
            loading={write.isLocked}
            disabledReason={offlineReason}
            onPress={saveExtras}
          />
        </>
      }>
      <RemoteChangesNotice changes={remoteChanges} />
      <FormLock isLocked={write.isLocked}>
        {[...new Set(options.map(({ extra }) => extra.name))].map((extraName) => (
          <View key={extraName} role="group" aria-label={extraName}>
            <Text role="heading" variant="label" color="textSecondary">
              {extraName}
            </Text>
            {checkout.participants.map(({ id, firstName }) =>
              renderPerson(extraName, id, firstName),
            )}
          </View>
        ))}
      </FormLock>
    </BottomSheet>
  )
}
