import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useGetDeletionStatusQuery } from '../../api/generated'
import {
  Avatar,
  Button,
  DetailSkeleton,
  Header,
  ListRow,
  Notice,
  QueryView,
  Screen,
  ScreenFooter,
  ScrollContent,
  SectionHeader,
  Text,
  useOfflineReason,
  useSnackbar,
  WriteNotice,
} from '../../components'
import { formatDate, formatFullName } from '../../formatting'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'
import { DeletionBlockers } from './DeletionBlockers'
import { RequestDeletionSheet } from './RequestDeletionSheet'

const CONSEQUENCES = [
  { key: 'deleted', icon: 'delete-outline' },
  { key: 'kept', icon: 'receipt-text-outline' },
  { key: 'account', icon: 'account-off-outline' },
] as const

export function DataDeletionScreen() {
  const { t } = useTranslation(['settings', 'requests'])
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const query = useGetDeletionStatusQuery()
  const withdrawal = useIdempotentWrite('withdrawDeletionRequest', {
    onSuccess: () => showSnackbar(t('deletion.withdrawn')),
  })
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function withdrawRequest() {
    withdrawal.send({}, t('requests:subjects.deletionWithdrawal'))
  }

  return (
    <Screen header={<Header title={t('deletion.title')} />}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {({ pendingRequest, coveredPersons, blockers }) => (
          <>
            <ScrollContent padded onRefresh={query.refetch}>
              {pendingRequest ? (
                <Notice
                  tone="warning"
                  icon="timer-sand"
                  title={t('deletion.pendingTitle')}
                  message={t('deletion.pendingMessage', {
                    branch: pendingRequest.branch.name,
                    date: formatDate(
                      pendingRequest.requestedAt,
                      pendingRequest.branch.timezone,
                      'medium',
                    ),
                  })}
                />
              ) : (
                <Text>{t('deletion.introduction', { count: coveredPersons.length })}</Text>
              )}
              <View>
                <SectionHeader flush title={t('deletion.coveredTitle')} />
                {coveredPersons.map((person) => (
                  <ListRow
                    key={person.id}
                    flush
                    title={formatFullName(person)}
                    leading={
                      <Avatar name={person.firstName} colorIndex={person.colorIndex} size={32} />
                    }
                  />
                ))}
              </View>
              {blockers.length > 0 && <DeletionBlockers blockers={blockers} />}
              <View>
                <SectionHeader flush title={t('deletion.consequencesTitle')} />
                {CONSEQUENCES.map(({ key, icon }) => (
                  <ListRow
                    key={key}
                    flush
                    icon={icon}
                    title={t(`deletion.consequences.${key}.title`)}
                    subtitle={t(`deletion.consequences.${key}.message`)}
                  />
                ))}
              </View>
            </ScrollContent>
            <ScreenFooter>
              <WriteNotice write={withdrawal} />
              <Button
                variant={pendingRequest ? 'primary' : 'destructive'}
                label={t(pendingRequest ? 'deletion.withdraw' : 'deletion.request')}
                loading={withdrawal.isLocked}
                disabledReason={offlineReason}
                onPress={pendingRequest ? withdrawRequest : () => setIsSheetOpen(true)}
              />
            </ScreenFooter>
          </>
        )}
      </QueryView>
      {isSheetOpen && query.data && (
        <RequestDeletionSheet
          persons={query.data.coveredPersons}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  )
}
