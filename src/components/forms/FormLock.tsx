import { useEffect, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { FormLockContext } from '../core/FormLockContext'

type Props = { isLocked: boolean; children: ReactNode }

/** Disables and dims every Touchable and Input among its children. It adds no view. */
export function FormLock({ isLocked, children }: Props) {
  useEffect(() => {
    if (isLocked) Keyboard.dismiss()
  }, [isLocked])
  return <FormLockContext value={isLocked}>{children}</FormLockContext>
}
