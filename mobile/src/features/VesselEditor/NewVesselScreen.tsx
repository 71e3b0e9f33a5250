import type { ReactNode } from 'react'

import { VesselEditor } from './VesselEditor'

export function NewVesselScreen(): ReactNode {
  return <VesselEditor vessel={null} />
}
