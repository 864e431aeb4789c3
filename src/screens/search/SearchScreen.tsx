import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen, SearchHeader, useDebouncedValue } from '../../components'
import { CategorySuggestions } from './CategorySuggestions'
import { SearchResultList } from './SearchResultList'

export function SearchScreen() {
  const { t } = useTranslation('search')
  const [text, setText] = useState('')
  const searchText = useDebouncedValue(text.trim())
  return (
    <Screen
      header={<SearchHeader value={text} onChangeText={setText} placeholder={t('placeholder')} />}>
      {text === '' || searchText === '' ? (
        <CategorySuggestions onSelect={setText} />
      ) : (
        <SearchResultList searchText={searchText} onClear={() => setText('')} />
      )}
    </Screen>
  )
}
