import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '../../api/errors'
import { api, type NotificationPreferenceResponse } from '../../api/generated'
import { SwitchRow, useSnackbar } from '../../components'
import { useIsOnline } from '../../redux/connectivity'
import { useAppDispatch } from '../../redux/hooks'
import { useAwaitedWrite } from '../../writes/useAwaitedWrite'

const FIELD_BY_CHANNEL = { alert: 'isAlertEnabled', mail: 'isMailEnabled' } as const

type Props = {
  channel: keyof typeof FIELD_BY_CHANNEL
  preferences: NotificationPreferenceResponse[]
}

type SwitchProps = Pick<Props, 'channel'> & { preference: NotificationPreferenceResponse }

export function CategorySwitches({ channel, preferences }: Props) {
  return preferences.map((preference) => (
    <CategorySwitch key={preference.category} channel={channel} preference={preference} />
  ))
}

function CategorySwitch({ channel, preference }: SwitchProps) {
  const { category } = preference
  const { t } = useTranslation(['settings', 'requests'])
  const dispatch = useAppDispatch()
  const isOnline = useIsOnline()
  const showSnackbar = useSnackbar()
  const [updatePreference, write] = useAwaitedWrite(
    'updateNotificationPreference',
    `${channel}.${category}`,
  )
  const label = t(`notifications.${channel}.${category}.label`)
  const field = FIELD_BY_CHANNEL[channel]

  async function savePreference(isEnabled: boolean) {
    const change = { [field]: isEnabled }
    const optimisticUpdate = dispatch(
      api.util.updateQueryData('listNotificationPreferences', undefined, (items) =>
        items.map((item) => (item.category === category ? { ...item, ...change } : item)),
      ),
    )
    try {
      await updatePreference(
        { category, notificationPreferenceUpdate: change },
        t('requests:subjects.preference', { label }),
      )
    } catch (error) {
      optimisticUpdate.undo()
      showSnackbar(getErrorMessage(error))
    }
  }

  return (
    <SwitchRow
      label={label}
      description={
        write.isChecking
          ? t('requests:checking.title')
          : t(`notifications.${channel}.${category}.description`)
      }
      disabled={!isOnline || write.isLocked}
      value={preference[field]}
      onChange={savePreference}
    />
  )
}
