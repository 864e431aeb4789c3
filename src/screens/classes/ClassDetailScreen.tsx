import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useGetClassQuery } from '../../api/generated'
import { DetailSkeleton, Header, QueryView, Screen, ScrollContent } from '../../components'
import type { ScreenProps } from '../../navigation/params'
import { useRefetchAtDeadlines } from '../../offerings/useRefetchAtDeadlines'
import { ClassActionSheet, type ClassAction } from '../../offerings/classes/ClassActionSheet'
import { ClassDetailFooter } from './ClassDetailFooter'
import { ClassDetails } from './ClassDetails'
import { FavoriteButton } from './FavoriteButton'

export function ClassDetailScreen({ route }: ScreenProps<'ClassDetail'>) {
  const { t } = useTranslation('classes')
  const query = useGetClassQuery({ id: route.params.classId })
  const [action, setAction] = useState<ClassAction | null>(null)
  useRefetchAtDeadlines(query.currentData ? [query.currentData] : [], query.refetch)

  return (
    <Screen
      header={
        <Header
          title={t('detail.title')}
          trailing={
            query.currentData && <FavoriteButton classSession={query.currentData} kind="class" />
          }
        />
      }>
      <QueryView query={query} skeleton={<DetailSkeleton hasArtwork />}>
        {(classSession) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <ClassDetails
                classSession={classSession}
                onStartWeekly={() => setAction('bookWeekly')}
              />
            </ScrollContent>
            <ClassDetailFooter classSession={classSession} onAction={setAction} />
            {action && (
              <ClassActionSheet
                action={action}
                classSession={classSession}
                onClose={() => setAction(null)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  )
}
