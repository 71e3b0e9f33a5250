import { createContext, type ReactNode, use } from 'react'

/** A native modal covers the whole window, so it repeats a banner that must stay visible. */
export const ModalBannerContext = createContext<ReactNode>(null)

export function ModalBanner(): ReactNode {
  return use(ModalBannerContext)
}
