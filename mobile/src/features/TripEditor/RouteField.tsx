import { findRegionWithUndrawnBoundary } from '@chakara/domain/boundaries/undrawnBoundaries'
import { MAX_WAYPOINT_COUNT, MIN_WAYPOINT_COUNT, type Trip } from '@chakara/domain/records/trip'
import { canEditWaypoints } from '@chakara/domain/trips/transitions'
import { isTripOpen } from '@chakara/domain/trips/tripList'
import { addWaypoint } from '@chakara/domain/trips/waypointEditing'
import { Button } from '@components/Buttons/Button'
import { AppText } from '@components/Elements/AppText'
import { Field } from '@components/Form/Field'
import { DisclaimerFooter } from '@components/Layout/DisclaimerFooter'
import { ModalScreen } from '@components/Sheets/ModalScreen'
import { BoundaryCoverageNotice } from '@features/Boundary/BoundaryCoverageNotice'
import { RouteBoundaryNotice } from '@features/Boundary/RouteBoundaryNotice'
import { useProfile } from '@hooks/useProfile'
import Plus from 'lucide-react-native/icons/plus'
import { type ReactNode, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormSection } from './FormSection'
import { RouteChart } from './RouteChart'
import { RouteDrawingScreen } from './RouteDrawingScreen'
import { RoutePreview } from './RoutePreview'
import { RouteTotal } from './RouteTotal'
import type { TripControl } from './useTripForm'
import { WaypointList } from './WaypointList'
import { WaypointSheet } from './WaypointSheet'

function getHintKey(trip: Trip, waypointCount: number): 'locked' | 'empty' | 'full' | 'bearingOrigin' {
  if (!canEditWaypoints(trip)) return 'locked'
  if (waypointCount === 0) return 'empty'

  return waypointCount >= MAX_WAYPOINT_COUNT ? 'full' : 'bearingOrigin'
}

export function RouteField({ trip, control }: { trip: Trip; control: TripControl }): ReactNode {
  const { t } = useTranslation()
  const { units } = useProfile()
  const { field, fieldState } = useController({ control, name: 'waypoints' })
  const { value: waypoints, onChange } = field
  const [openModal, setOpenModal] = useState<'chart' | 'waypoint' | null>(null)
  const closeModal = (): void => setOpenModal(null)
  const isEditable = canEditWaypoints(trip)
  const undrawnRegionId = findRegionWithUndrawnBoundary(waypoints)
  const addButton = (
    <Button
      variant="link"
      icon={Plus}
      label={t('trips.route.addPoint')}
      isDisabled={waypoints.length >= MAX_WAYPOINT_COUNT}
      onPress={() => setOpenModal('waypoint')}
    />
  )

  return (
    <>
      <RoutePreview waypoints={waypoints} hasAdvisories={isTripOpen(trip)} onOpen={() => setOpenModal('chart')} />
      <RouteTotal waypoints={waypoints} action={isEditable && addButton}>
        {isTripOpen(trip) && <RouteBoundaryNotice waypoints={waypoints} />}
        {isTripOpen(trip) && undrawnRegionId && <BoundaryCoverageNotice regionId={undrawnRegionId} />}
      </RouteTotal>
      <WaypointList waypoints={waypoints} isEditable={isEditable} onChange={onChange} />
      <FormSection>
        <Field error={fieldState.error && t('trips.errors.waypoints', { minCount: MIN_WAYPOINT_COUNT })}>
          <AppText variant="small" color="textMuted">
            {t(`trips.route.${getHintKey(trip, waypoints.length)}`, { maxCount: MAX_WAYPOINT_COUNT })}
          </AppText>
        </Field>
      </FormSection>
      {openModal === 'waypoint' && (
        <WaypointSheet
          title={t('trips.route.addPoint')}
          waypoint={null}
          onConfirm={waypoint => onChange(addWaypoint(waypoints, waypoint))}
          onClose={closeModal}
        />
      )}
      {openModal === 'chart' && isEditable && (
        <RouteDrawingScreen initialWaypoints={waypoints} onChange={onChange} onClose={closeModal} />
      )}
      {openModal === 'chart' && !isEditable && (
        <ModalScreen title={t('trips.fields.waypoints')} onClose={closeModal}>
          <RouteChart waypoints={waypoints} hasAdvisories={isTripOpen(trip)} scaleUnits={units} />
          <RouteTotal waypoints={waypoints} />
          {isTripOpen(trip) && <DisclaimerFooter />}
        </ModalScreen>
      )}
    </>
  )
}
