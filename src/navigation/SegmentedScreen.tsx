import { CommonActions, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useMe } from '../api/MeContext'
import { IconButton } from '../components'
import { filterByFeature } from './features'
import type { ScreenProps } from './params'
import { SegmentContext } from './SegmentHeader'
import { bookSegments, scheduleSegments } from './segments'

const SEGMENTS_BY_TAB = { Book: bookSegments, Schedule: scheduleSegments }

export function SegmentedScreen({ route }: ScreenProps<'Book' | 'Schedule'>) {
  const { t } = useTranslation(['navigation', 'common'])
  const navigation = useNavigation()
  const segments = filterByFeature(SEGMENTS_BY_TAB[route.name], useMe().features)
  const selectedSegment = segments.find(({ key }) => key === route.params?.segment) ?? segments[0]

  return (
    <SegmentContext
      value={{
        title: t(`tabs.${route.name}`),
        trailing: route.name === 'Book' && (
          <IconButton
            icon="magnify"
            label={t('common:search')}
            onPress={() => navigation.navigate('Search')}
          />
        ),
        tabs: segments.map(({ key }) => ({ key, label: t(`segments.${key}`) })),
        selectedKey: selectedSegment.key,
        onSelect: (segment) => navigation.dispatch(CommonActions.setParams({ segment })),
      }}>
      <selectedSegment.component />
    </SegmentContext>
  )
}
