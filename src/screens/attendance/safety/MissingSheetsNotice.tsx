import { useTranslation } from 'react-i18next'
import type { StyleProp, ViewStyle } from 'react-native'

import type { SessionResponse } from '../../../api/generated'
import { Notice } from '../../../components'
import { useIsOnline } from '../../../redux/connectivity'
import { useSafetySheets } from './useSafetySheets'

type Props = { session: SessionResponse; style: StyleProp<ViewStyle> }

/** Says why a roster shows no health alerts, which could otherwise be read as there being none. */
export function MissingSheetsNotice({ session, style }: Props) {
  const { t } = useTranslation(['attendance', 'common'])
  const isOnline = useIsOnline()
  const { access, query } = useSafetySheets(session)
  const isLoading = isOnline && query.error === undefined

  if (access !== 'open') {
    return <Notice icon="shield-lock-outline" message={t(`safety.${access}`)} style={style} />
  }
  if (query.currentData || isLoading) return null
  return (
    <Notice
      tone="warning"
      message={t('safety.notDownloaded')}
      action={{ label: t('common:retry'), onPress: query.refetch }}
      style={style}
    />
  )
}
