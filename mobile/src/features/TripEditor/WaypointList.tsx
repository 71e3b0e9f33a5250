import type { Waypoint } from '@chakara/domain/records/trip'
import { listRouteLegs } from '@chakara/domain/trips/route'
import { moveWaypoint, removeWaypoint, replaceWaypoint } from '@chakara/domain/trips/waypointEditing'
import { createStyleHook } from '@hooks/useAppearance'
import { useAppServices } from '@hooks/useAppServices'
import { Fragment, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { WaypointRow } from './WaypointRow'
import { WaypointSheet } from './WaypointSheet'
import { WaypointToolbar } from './WaypointToolbar'

type WaypointListProps = { waypoints: Waypoint[]; isEditable: boolean; onChange: (waypoints: Waypoint[]) => void }

/** The toolbar opens under its row and moves with it, so that a waypoint can be moved several steps in a row. */
export function WaypointList({ waypoints, isEditable, onChange }: WaypointListProps): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const { requestConfirmation } = useAppServices()
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null)
  const [editedIndex, setEditedIndex] = useState<number | null>(null)
  const legs = listRouteLegs(waypoints)

  function moveRow(index: number, targetIndex: number): void {
    onChange(moveWaypoint(waypoints, index, targetIndex))
    setSelectedIndex(targetIndex)
  }

  async function removeRow(index: number, name: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('trips.point.removeTitle'),
      message: t('trips.point.removeMessage', { name }),
      confirmLabel: t('trips.point.remove'),
      cancelLabel: t('common.cancel'),
      isDestructive: true
    })
    if (!isConfirmed) return

    onChange(removeWaypoint(waypoints, index))
    setSelectedIndex(null)
  }

  return (
    <View style={styles.list}>
      {waypoints.map((waypoint, index) => {
        const title = t('trips.point.title', { number: index + 1 })
        const name = waypoint.label ?? title
        const isSelected = index === selectedIndex

        return (
          <Fragment key={index}>
            <WaypointRow
              number={index + 1}
              name={name}
              position={waypoint}
              leg={legs[index - 1]}
              isExpanded={isSelected}
              onPress={isEditable ? () => setSelectedIndex(isSelected ? null : index) : undefined}
            />
            {isSelected && (
              <WaypointToolbar
                onEdit={() => setEditedIndex(index)}
                onMoveUp={index > 0 ? () => moveRow(index, index - 1) : undefined}
                onMoveDown={index < waypoints.length - 1 ? () => moveRow(index, index + 1) : undefined}
                onRemove={() => removeRow(index, name)}
              />
            )}
            {index === editedIndex && (
              <WaypointSheet
                title={title}
                waypoint={waypoint}
                onConfirm={edited => onChange(replaceWaypoint(waypoints, index, edited))}
                onClose={() => setEditedIndex(null)}
              />
            )}
          </Fragment>
        )
      })}
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  list: { borderColor: colors.border, borderTopWidth: 1 }
}))
