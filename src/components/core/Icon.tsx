import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static'
import { useTheme, type ColorName } from '../../theme'

export type IconName = MaterialDesignIconsIconName

type Props = { name: IconName; size?: number; color?: ColorName }

/** A decorative glyph. The enclosing control provides the accessibility label. */
export function Icon({ name, size = 24, color = 'text' }: Props) {
  const { colors } = useTheme()
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />
}
