import { useState } from 'react'
import { Modal } from 'react-native'
import { useReduceMotion } from '../../theme'
import { UpdatedAtContext } from '../layout/useReportUpdatedAt'
import { SheetPanel, type SheetPanelProps } from './SheetPanel'
import { createSheetStack, SheetStackContext, useIsPresented } from './sheetStack'
import { useCloseOnNavigation } from './useCloseOnNavigation'

type Props = SheetPanelProps & { visible: boolean }

/**
 * The native Modal keeps focus inside the sheet and routes Android's back button to `onClose`.
 * A sheet rendered among another's children opens above it; a sibling hides it until closed.
 */
export function BottomSheet({ visible, ...panelProps }: Props) {
  const isScreenCovered = useCloseOnNavigation(visible, panelProps.onClose)
  const isPresented = useIsPresented(visible && !isScreenCovered)
  const isMotionReduced = useReduceMotion()
  const [nestedSheetStack] = useState(createSheetStack)
  if (!isPresented) {
    return null
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => panelProps.onClose()}>
      <SheetStackContext value={nestedSheetStack}>
        <UpdatedAtContext value={null}>
          <SheetPanel {...panelProps} isMotionReduced={isMotionReduced} />
        </UpdatedAtContext>
      </SheetStackContext>
    </Modal>
  )
}
