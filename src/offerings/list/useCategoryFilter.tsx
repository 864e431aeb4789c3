import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Category } from '../../api/generated'
import { MultiOptionGroup } from '../../components'
import type { Filter } from './Filter'

export function useCategoryFilter(): Filter<{ category: Category[] }> {
  const { t } = useTranslation(['offerings', 'common'])
  const [categories, setCategories] = useState<Category[]>([])
  const labels: Record<Category, string> = t('common:categories', { returnObjects: true })
  const options = (Object.keys(labels) as Category[])
    .map((value) => ({ value, label: labels[value] }))
    .sort((first, second) => first.label.localeCompare(second.label))

  return {
    title: t('filters.category'),
    valueLabel:
      categories.length > 1
        ? t('filters.categoryCount', { count: categories.length })
        : labels[categories[0]],
    isDefault: categories.length === 0,
    params: { category: categories },
    resetValue: () => setCategories([]),
    controls: (
      <MultiOptionGroup
        label={t('filters.chooseCategories')}
        options={options}
        values={categories}
        onChange={setCategories}
      />
    ),
  }
}
