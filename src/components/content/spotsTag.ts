import { i18n } from '../../i18n'
import type { TagProps } from './Tag'

const LOW_AVAILABILITY_THRESHOLD = 5

export function getSpotsTag(spotsLeft: number): TagProps {
  if (spotsLeft === 0) {
    return { label: i18n.t('spots.full'), tone: 'warning' }
  }
  return {
    label: i18n.t('spots.left', { count: spotsLeft }),
    tone: spotsLeft <= LOW_AVAILABILITY_THRESHOLD ? 'strong' : 'neutral',
  }
}
