import type { ReactNode } from 'react'

export function BoundaryWarningHost({ children }: { children: ReactNode }): ReactNode {
  return children
}
