import { createContext, use } from 'react'

/** The message about the last successful action. The list shows it, also when the action came from the form. */
export type ActionResult = {
  resultMessage: string | null
  reportResult: (message: string) => void
  clearResult: () => void
}

export const ActionResultContext = createContext<ActionResult | null>(null)

export function useActionResult(): ActionResult {
  const actionResult = use(ActionResultContext)
  if (!actionResult) throw new Error('useActionResult must be called inside EditorLayout')

  return actionResult
}
