import { useTranslation } from 'react-i18next'

import type { Category } from '../../api/generated'
import { ArtworkThumbnail } from '../../assets/artwork/ArtworkThumbnail'
import { ListRow, ScrollContent, SectionHeader } from '../../components'

type Props = { onSelect: (categoryName: string) => void }

export function CategorySuggestions({ onSelect }: Props) {
  const { t } = useTranslation(['search', 'common'])
  const names: Record<Category, string> = t('common:categories', { returnObjects: true })
  return (
    <ScrollContent>
      <SectionHeader title={t('browse')} />
      {Object.entries(names).map(([category, name]) => (
        <ListRow
          key={category}
          chevron
          title={name}
          leading={<ArtworkThumbnail category={category} height={36} />}
          onPress={() => onSelect(name)}
        />
      ))}
    </ScrollContent>
  )
}
