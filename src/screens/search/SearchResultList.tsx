import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useSearchCatalogQuery, type SearchResults } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { Chip, ChipRow, EmptyState, ListSkeleton, QueryView, ScrollContent } from '../../components'
import { countResults, listResultKinds, type ResultKind } from './resultKinds'
import { ResultSections } from './ResultSections'

type Props = { searchText: string; onClear: () => void }

export function SearchResultList({ searchText, onClear }: Props) {
  const { t } = useTranslation('search')
  const allKinds = listResultKinds(useMe().features)
  const [selectedKind, setSelectedKind] = useState<ResultKind | 'all'>('all')
  const kinds = selectedKind === 'all' ? allKinds : [selectedKind]
  const query = useSearchCatalogQuery({ query: searchText })
  // The previous text's results stay while the next load, so that typing does not flash a skeleton.
  const results = query.isFetching ? query.data : query.currentData

  function renderResults(data: SearchResults) {
    if (countResults(data, kinds) > 0) {
      return (
        <ResultSections
          key={selectedKind}
          results={data}
          kinds={kinds}
          onSelectKind={setSelectedKind}
          onRefresh={query.refetch}
        />
      )
    }
    if (query.currentData === undefined) return <ListSkeleton leading="badge" />
    const hasOtherResults = countResults(data, allKinds) > 0
    return (
      <ScrollContent>
        <EmptyState
          icon="magnify"
          title={t('empty.title')}
          message={t(hasOtherResults ? 'empty.kind' : 'empty.all', { text: searchText })}
          action={
            hasOtherResults
              ? { label: t('empty.showAll'), onPress: () => setSelectedKind('all') }
              : { label: t('browse'), onPress: onClear }
          }
        />
      </ScrollContent>
    )
  }

  return (
    <>
      <ChipRow>
        {(['all', ...allKinds] as const).map((kind) => (
          <Chip
            key={kind}
            label={t(`kinds.${kind}`)}
            selected={kind === selectedKind}
            onPress={() => setSelectedKind(kind)}
          />
        ))}
      </ChipRow>
      <QueryView
        query={{ ...query, currentData: results }}
        skeleton={<ListSkeleton leading="badge" />}>
        {renderResults}
      </QueryView>
    </>
  )
}
