import { useTranslation } from 'react-i18next'
import { getDrawing, resolveCategory } from '../../assets/artwork/motifs'
import { joinDetails } from '../../formatting'
import { useTheme } from '../../theme'
import { Text } from '../core/Text'

type Props = { category: string; motif?: string; detail?: string }

/** "SPORTS · AGES 6–12" in the color of the artwork. */
export function CategoryLabel({ category, motif, detail }: Props) {
  const { t } = useTranslation('common')
  const { isDark } = useTheme()
  const { hue } = getDrawing(category, motif)
  return (
    <Text variant="label" style={{ color: isDark ? hue.tint : hue.fill }}>
      {joinDetails(t(`categories.${resolveCategory(category)}`), detail)}
    </Text>
  )
}
