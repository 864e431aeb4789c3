import { createContext, useContext, useEffect } from 'react'

export const UpdatedAtContext = createContext<((updatedAt: number | undefined) => void) | null>(
  null,
)

/** Tells the enclosing Screen when its content was fetched, for the offline banner. */
export function useReportUpdatedAt(updatedAt: number | undefined): void {
  const setUpdatedAt = useContext(UpdatedAtContext)
  useEffect(() => {
    setUpdatedAt?.(updatedAt)
  }, [setUpdatedAt, updatedAt])
}
