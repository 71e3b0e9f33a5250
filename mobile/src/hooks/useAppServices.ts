import type { AppServices } from '@stores/appServices'
import { createContext, use } from 'react'

export const AppServicesContext = createContext<AppServices | null>(null)

export function useAppServices(): AppServices {
  const services = use(AppServicesContext)
  if (!services) throw new Error('useAppServices must be called inside AppServicesContext')

  return services
}
