import type { BoundaryStatus } from '@chakara/domain/boundaries/boundaryStatus'
import type { BoundaryLevel } from '@chakara/domain/boundaries/warning'
import type { SpokenFormat } from '@features/Speech/useSpokenFormat'
import type { TFunction } from 'i18next'

export type ActiveWarning = BoundaryStatus & { level: Exclude<BoundaryLevel, 'none'> }

export function isActiveWarning(status: BoundaryStatus | null): status is ActiveWarning {
  return status !== null && status.level !== 'none'
}

export function formatWarningTitle(t: TFunction, { level, boundary }: ActiveWarning): string {
  return t(`boundary.title.${level}`, { country: t(`boundary.countries.${boundary.neighbour}`) })
}

/** The direction is always the one to steer, never that of the line, so that it cannot be misread. */
export function formatInstruction(t: TFunction, format: SpokenFormat, warning: ActiveWarning): string {
  const { level, retreatBearingDeg } = warning
  if (retreatBearingDeg === null) return t(`boundary.instruction.${level}`)

  return t(`boundary.instructionWithDirection.${level}`, { direction: format.formatCompassPoint(retreatBearingDeg) })
}

export function formatSpokenWarning(t: TFunction, format: SpokenFormat, warning: ActiveWarning): string {
  const title = formatWarningTitle(t, warning)
  const instruction = formatInstruction(t, format, warning)
  if (warning.level === 'beyond') return `${title}. ${instruction}`

  const distanceText = t('boundary.spokenDistance', { distance: format.formatDistance(warning.boundary.distanceKm) })

  return `${title}. ${distanceText} ${instruction}`
}
