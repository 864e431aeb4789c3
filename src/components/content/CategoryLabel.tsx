import { useTranslation } from 'react-i18next'
import { getMotif, resolveCategory } from '../../assets/artwork/motifs'
import { joinDetails } from '../../formatting'
import { useTheme } from '../../theme'
import { Text } from '../core/Text'

type Props = { category: string; detail?: string }

/** "SPORTS · AGES 6–12" in the category's color. */
export function CategoryLabel({ category, detail }: Props) {
  const { t } = useTranslation('common')
  const { isDark } = useTheme()
  const { hue } = getMotif(category)
  return (
    <Text variant="label" style={{ color: isDark ? hue.tint : hue.fill }}>
      {joinDetails(t(`categories.${resolveCategory(category)}`), detail)}
    </Text>
  )
}
