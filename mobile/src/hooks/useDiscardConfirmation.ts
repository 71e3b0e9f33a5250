import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useRef } from 'react'

import { useDiscardDialog } from './useDiscardDialog'

/** Asks before the user leaves a changed form. After saving or deleting, call `allowLeaving` and then navigate. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): { allowLeaving: () => void } {
  const confirmDiscard = useDiscardDialog()
  const navigation = useNavigation()
  const isLeavingAllowed = useRef(false)

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action)
  })

  return {
    allowLeaving() {
      isLeavingAllowed.current = true
    }
  }
}
