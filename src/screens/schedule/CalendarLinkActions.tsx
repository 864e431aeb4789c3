import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, Notice } from '../../components'
import { usePlatformServices } from '../../platform/PlatformServicesContext'

type Props = { url: string }

export function CalendarLinkActions({ url }: Props) {
  const { t } = useTranslation('schedule')
  const { links } = usePlatformServices()
  const [hasCalendarApp, setHasCalendarApp] = useState(true)

  // An https: URL would import the events once; webcal: subscribes to them.
  async function openCalendarApp() {
    setHasCalendarApp(await links.openUrl(url.replace(/^https?:/, 'webcal:')))
  }

  return (
    <>
      {hasCalendarApp ? (
        <Button label={t('subscription.add')} icon="calendar-plus" onPress={openCalendarApp} />
      ) : (
        <Notice tone="warning" message={t('subscription.noCalendarApp')} />
      )}
      <Button
        variant="outline"
        label={t('subscription.share')}
        icon="share-variant-outline"
        onPress={() => links.shareUrl(url)}
      />
    </>
  )
}
