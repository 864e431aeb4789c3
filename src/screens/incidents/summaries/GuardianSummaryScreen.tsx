import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useGetGuardianSummaryQuery, type GuardianSummaryDetail } from '../../../api/generated'
import {
  Avatar,
  Button,
  CallButton,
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
  WriteNotice,
} from '../../../components'
import { formatDateTime, formatFullName, joinDetails } from '../../../formatting'
import type { ScreenProps } from '../../../navigation/params'
import { spacing } from '../../../theme'
import { useIdempotentWrite } from '../../../writes/useIdempotentWrite'

export function GuardianSummaryScreen({ route }: ScreenProps<'GuardianSummary'>) {
  const id = route.params.summaryId
  const { t } = useTranslation(['incidents', 'requests'])
  const offlineReason = useOfflineReason()
  const query = useGetGuardianSummaryQuery({ id })
  const [acknowledgedSummary, setAcknowledgedSummary] = useState<GuardianSummaryDetail>()
  const write = useIdempotentWrite('acknowledgeGuardianSummary', {
    scope: id,
    onSuccess: setAcknowledgedSummary,
  })

  function renderSummary(summary: GuardianSummaryDetail) {
    const { person, branch, acknowledgedAt, acknowledgedByName } = acknowledgedSummary ?? summary
    return (
      <>
        <ScrollContent onRefresh={query.refetch}>
          <ListRow
            leading={<Avatar name={person.firstName} colorIndex={person.colorIndex} size={56} />}
            title={formatFullName(person)}
            titleVariant="heading"
            subtitle={joinDetails(
              summary.sessionTitle,
              formatDateTime(summary.occurredAt, branch.timezone),
            )}
            tags={[{ label: t(`types.${summary.type}`), tone: 'warning' }]}
            style={styles.heading}
          />
          <SectionHeader title={t('fields.description')} />
          <Text selectable style={styles.text}>
            {summary.text}
          </Text>
          <SectionHeader title={t('guardian.questions')} />
          <ListRow
            title={branch.name}
            subtitle={branch.phone}
            trailing={<CallButton name={branch.name} phone={branch.phone} />}
          />
        </ScrollContent>
        <ScreenFooter>
          {!acknowledgedAt && <WriteNotice write={write} />}
          {acknowledgedAt ? (
            <Notice
              tone="success"
              message={t('summary.acknowledged', {
                name: acknowledgedByName,
                time: formatDateTime(acknowledgedAt, branch.timezone),
              })}
            />
          ) : (
            <Button
              label={t('guardian.acknowledge')}
              caption={t('guardian.acknowledgeHint')}
              loading={write.isLocked}
              disabledReason={offlineReason}
              onPress={() => write.send({ id }, t('requests:subjects.acknowledgement'))}
            />
          )}
        </ScreenFooter>
      </>
    )
  }

  return (
    <Screen header={<Header title={t('guardian.title')} />}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {renderSummary}
      </QueryView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.gutter },
  text: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
})
