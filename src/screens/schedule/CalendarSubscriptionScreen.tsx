import { useTranslation } from 'react-i18next'

import { useGetCalendarSubscriptionQuery } from '../../api/generated'
import {
  Button,
  DetailSkeleton,
  Header,
  ListRow,
  QueryView,
  Screen,
  ScreenFooter,
  ScrollContent,
  Text,
  useOfflineReason,
  WriteNotice,
} from '../../components'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'
import { CalendarLinkActions } from './CalendarLinkActions'
import { CalendarLinkStatus } from './CalendarLinkStatus'

const DESCRIPTIONS = [
  { key: 'contents', icon: 'account-multiple-outline' },
  { key: 'updates', icon: 'sync' },
  { key: 'privacy', icon: 'lock-outline' },
] as const

export function CalendarSubscriptionScreen() {
  const { t } = useTranslation(['schedule', 'requests'])
  const offlineReason = useOfflineReason()
  const subscription = useGetCalendarSubscriptionQuery()
  const creation = useIdempotentWrite('createCalendarSubscription')
  return (
    <Screen header={<Header title={t('subscription.title')} />}>
      <QueryView query={subscription} skeleton={<DetailSkeleton />}>
        {({ url }) => (
          <>
            <ScrollContent padded>
              <Text role="heading" variant="headline">
                {t('subscription.headline')}
              </Text>
              {url ? <CalendarLinkStatus /> : null}
              {DESCRIPTIONS.map(({ key, icon }) => (
                <ListRow
                  key={key}
                  flush
                  icon={icon}
                  title={t(`subscription.${key}.title`)}
                  subtitle={t(`subscription.${key}.description`)}
                />
              ))}
            </ScrollContent>
            <ScreenFooter>
              {url ? (
                <CalendarLinkActions url={url} />
              ) : (
                <>
                  <WriteNotice write={creation} />
                  <Button
                    label={t('subscription.create')}
                    loading={creation.isLocked || subscription.isFetching}
                    disabledReason={offlineReason}
                    onPress={() => creation.send({}, t('requests:subjects.calendarLink'))}
                  />
                </>
              )}
            </ScreenFooter>
          </>
        )}
      </QueryView>
    </Screen>
  )
}
