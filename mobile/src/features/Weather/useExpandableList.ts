import type { FlashListRef } from '@shopify/flash-list'
import { type RefObject, useRef, useState } from 'react'

type ExpandableList<Item> = {
  listRef: RefObject<FlashListRef<Item> | null>
  expandedKeys: string[]
  toggleItem: (item: Item, index: number) => void
}

function revealItemEnd<Item>(list: FlashListRef<Item>, index: number): void {
  const layout = list.getLayout(index)
  const visibleEnd = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset() + list.getWindowSize().height
  if (layout && layout.y + layout.height > visibleEnd)
    void list.scrollToIndex({ index, viewPosition: 1, animated: true })
}

/** Items expand independently, because collapsing one above would move the item that the user has just pressed. */
export function useExpandableList<Item extends { type: string; key: string }>(): ExpandableList<Item> {
  const listRef = useRef<FlashListRef<Item>>(null)
  const [expandedKeys, setExpandedKeys] = useState<string[]>([])

  function scrollToItem({ type }: Item, index: number): void {
    const list = listRef.current
    if (!list) return

    if (type === 'day') void list.scrollToIndex({ index, animated: true })
    else revealItemEnd(list, index)
  }

  function toggleItem(item: Item, index: number): void {
    if (expandedKeys.includes(item.key)) {
      setExpandedKeys(expandedKeys.filter(key => key !== item.key))
    } else {
      setExpandedKeys([...expandedKeys, item.key])
      // The list can scroll only after it has laid out the new content.
      requestAnimationFrame(() => scrollToItem(item, index))
    }
  }

  return { listRef, expandedKeys, toggleItem }
}
