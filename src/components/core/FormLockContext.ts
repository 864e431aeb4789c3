import { createContext } from 'react'

/** True inside a FormLock that is locked. */
export const FormLockContext = createContext(false)

export const LOCKED_STYLE = { opacity: 0.6 }
