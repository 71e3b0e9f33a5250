import { MAX_WAYPOINT_COUNT, type Waypoint } from '@chakara/domain/records/trip'
import { buildLandingWaypoint } from '@chakara/domain/trips/tripTemplates'
import { addWaypoint, isRoundTrip } from '@chakara/domain/trips/waypointEditing'
import { Button } from '@components/Buttons/Button'
import { IconButton } from '@components/Buttons/IconButton'
import { ActionBar } from '@components/Layout/ActionBar'
import { DisclaimerFooter } from '@components/Layout/DisclaimerFooter'
import { ModalScreen } from '@components/Sheets/ModalScreen'
import { Notice } from '@components/States/Notice'
import { SPACING } from '@constants/layout'
import { RouteBoundaryNotice } from '@features/Boundary/RouteBoundaryNotice'
import { useProfile } from '@hooks/useProfile'
import Anchor from 'lucide-react-native/icons/anchor'
import Eraser from 'lucide-react-native/icons/eraser'
import Info from 'lucide-react-native/icons/info'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { RouteChart } from './RouteChart'
import { RouteTotal } from './RouteTotal'

type RouteDrawingScreenProps = {
  initialWaypoints: Waypoint[]
  /** Called once, however the screen is closed, so that no forecast is requested for the intermediate routes. */
  onChange: (waypoints: Waypoint[]) => void
  onClose: () => void
}

export function RouteDrawingScreen({ initialWaypoints, onChange, onClose }: RouteDrawingScreenProps): ReactNode {
  const { t } = useTranslation()
  const { landingCentre, units } = useProfile()
  const [history, setHistory] = useState<Waypoint[][]>([])
  const waypoints = history.at(-1) ?? initialWaypoints
  const isFull = waypoints.length >= MAX_WAYPOINT_COUNT

  function addToRoute(waypoint: Waypoint): void {
    if (!isFull) setHistory([...history, addWaypoint(waypoints, waypoint)])
  }

  function finishDrawing(): void {
    onClose()
    onChange(waypoints)
  }

  function renderShortcut(): ReactNode {
    if (waypoints.length === 1 || isFull || isRoundTrip(waypoints)) return null

    const [start] = waypoints
    const label = start ? t('trips.route.backToStart') : t('trips.route.startAt', { name: landingCentre.name })
    const waypoint = start ?? buildLandingWaypoint(landingCentre)

    return <Button variant="link" icon={Anchor} label={label} onPress={() => addToRoute(waypoint)} />
  }

  return (
    <ModalScreen title={t('trips.fields.waypoints')} subtitle={t('trips.route.mapHint')} onClose={finishDrawing}>
      <RouteChart
        waypoints={waypoints}
        hasAdvisories
        scaleUnits={units}
        onPress={position => addToRoute({ ...position, label: null })}
      >
        {waypoints.length > 0 && (
          <IconButton
            variant="floating"
            icon={Eraser}
            label={t('trips.route.clear')}
            onPress={() => setHistory([...history, []])}
            style={styles.clearButton}
          />
        )}
      </RouteChart>
      <RouteTotal waypoints={waypoints} action={renderShortcut()}>
        <RouteBoundaryNotice waypoints={waypoints} />
        {isFull && (
          <Notice tone="caution" icon={Info} message={t('trips.route.full', { maxCount: MAX_WAYPOINT_COUNT })} />
        )}
      </RouteTotal>
      <DisclaimerFooter />
      <ActionBar>
        <Button
          variant="secondary"
          icon={Undo2}
          label={t('trips.route.undo')}
          isDisabled={history.length === 0}
          onPress={() => setHistory(history.slice(0, -1))}
        />
        <Button label={t('common.done')} onPress={finishDrawing} />
      </ActionBar>
    </ModalScreen>
  )
}

const styles = StyleSheet.create({
  clearButton: { position: 'absolute', right: SPACING.md, top: SPACING.md }
})
