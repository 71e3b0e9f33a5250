import { useState } from 'react'

/** Rows expand independently, because collapsing one above would move the row that the user has just pressed. */
export function useExpandedKeys(): { expandedKeys: string[]; toggleKey: (key: string) => void } {
  const [expandedKeys, setExpandedKeys] = useState<string[]>([])

  function toggleKey(key: string): void {
    setExpandedKeys(keys => (keys.includes(key) ? keys.filter(otherKey => otherKey !== key) : [...keys, key]))
  }

  return { expandedKeys, toggleKey }
}
