import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '../../api/errors'
import {
  api,
  useUpdateNotificationPreferenceMutation,
  type NotificationCategory,
  type NotificationPreferenceResponse,
} from '../../api/generated'
import { SwitchRow, useSnackbar } from '../../components'
import { useIsOnline } from '../../redux/connectivity'
import { useAppDispatch } from '../../redux/hooks'

const FIELD_BY_CHANNEL = { alert: 'isAlertEnabled', mail: 'isMailEnabled' } as const

type Props = {
  channel: keyof typeof FIELD_BY_CHANNEL
  preferences: NotificationPreferenceResponse[]
}

export function CategorySwitches({ channel, preferences }: Props) {
  const { t } = useTranslation('settings')
  const dispatch = useAppDispatch()
  const isOnline = useIsOnline()
  const showSnackbar = useSnackbar()
  const [updatePreference] = useUpdateNotificationPreferenceMutation()
  const field = FIELD_BY_CHANNEL[channel]

  async function savePreference(category: NotificationCategory, isEnabled: boolean) {
    const change = { [field]: isEnabled }
    const optimisticUpdate = dispatch(
      api.util.updateQueryData('listNotificationPreferences', undefined, (items) =>
        items.map((item) => (item.category === category ? { ...item, ...change } : item)),
      ),
    )
    const { error } = await updatePreference({ category, notificationPreferenceUpdate: change })
    if (error) {
      optimisticUpdate.undo()
      showSnackbar(getErrorMessage(error))
    }
  }

  return preferences.map((preference) => (
    <SwitchRow
      key={preference.category}
      label={t(`notifications.${channel}.${preference.category}.label`)}
      description={t(`notifications.${channel}.${preference.category}.description`)}
      disabled={!isOnline}
      value={preference[field]}
      onChange={(isEnabled) => savePreference(preference.category, isEnabled)}
    />
  ))
}
