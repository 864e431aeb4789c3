import { useTranslation } from 'react-i18next'
import type { StyleProp, ViewStyle } from 'react-native'

import { Notice } from '../../../components'
import type { StoredRoster } from '../../../redux/attendance/rosters'
import { useIsOnline } from '../../../redux/connectivity'
import { useSafetySheets } from './useSafetySheets'

type Props = { roster: StoredRoster; style: StyleProp<ViewStyle> }

/** Explains that the safety sheets are not loaded, so that missing alerts are not read as none. */
export function MissingSheetsNotice({ roster, style }: Props) {
  const { t } = useTranslation(['attendance', 'common'])
  const isOnline = useIsOnline()
  const { access, isComplete, query } = useSafetySheets(roster)
  const isLoading = isOnline && query.isFetching

  if (access !== 'open') {
    return <Notice icon="shield-lock-outline" message={t(`safety.${access}`)} style={style} />
  }
  if (isComplete || isLoading) return null
  return (
    <Notice
      tone="warning"
      message={t('safety.notDownloaded')}
      action={{ label: t('common:retry'), onPress: query.refetch }}
      style={style}
    />
  )
}
