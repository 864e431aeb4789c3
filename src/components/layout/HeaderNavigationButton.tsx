import { CommonActions, DrawerActions, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { IconButton } from '../core/IconButton'

const BUTTONS = {
  menu: { icon: 'menu', labelKey: 'openMenu', createAction: DrawerActions.openDrawer },
  back: { icon: 'chevron-left', labelKey: 'back', createAction: CommonActions.goBack },
  close: { icon: 'close', labelKey: 'close', createAction: CommonActions.goBack },
} as const

export type NavigationButtonType = keyof typeof BUTTONS

type Props = { type: NavigationButtonType; onPress?: () => void }

export function HeaderNavigationButton({ type, onPress }: Props) {
  const { t } = useTranslation('common')
  const navigation = useNavigation()
  const { icon, labelKey, createAction } = BUTTONS[type]
  return (
    <IconButton
      icon={icon}
      label={t(labelKey)}
      onPress={onPress ?? (() => navigation.dispatch(createAction()))}
    />
  )
}
