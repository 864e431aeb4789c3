import { createContext, useContext } from 'react'

import type { PlatformServices } from './PlatformServices'

export const PlatformServicesContext = createContext<PlatformServices | null>(null)

export function usePlatformServices(): PlatformServices {
  const services = useContext(PlatformServicesContext)
  if (services === null) {
    throw new Error('usePlatformServices requires a PlatformServicesContext provider')
  }
  return services
}
