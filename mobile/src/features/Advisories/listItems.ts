import type { AdvisoryWithCourse } from '@chakara/domain/advisories/proximity'
import type { ValidityGroups } from '@chakara/domain/advisories/validityGroups'
import type { ViewedRegion } from '@hooks/useViewedRegion'
import type { TFunction } from 'i18next'

export type ListItem = { key: string } & (
  { kind: 'heading' | 'note'; text: string } | ({ kind: 'row' } & AdvisoryWithCourse)
)

function buildGroupItems(entries: AdvisoryWithCourse[], heading: string, note?: string): ListItem[] {
  if (entries.length === 0) return []

  const items: ListItem[] = [{ kind: 'heading', key: heading, text: heading }]
  if (note) items.push({ kind: 'note', key: note, text: note })

  return items.concat(entries.map(entry => ({ kind: 'row', key: entry.advisory.id, ...entry })))
}

/** Explains why the list is longer than the count on its chip. */
function formatNeighbourNote(
  t: TFunction,
  entries: AdvisoryWithCourse[],
  { regionId }: ViewedRegion
): string | undefined {
  const neighbourIds = entries.map(({ advisory }) => advisory.region).filter(region => region !== regionId)
  if (neighbourIds.length === 0) return undefined

  const regions = [...new Set(neighbourIds)].map(region => t(`regions.${region}`)).join(', ')

  return t('advisories.list.neighbours', { total: neighbourIds.length, regions })
}

export function buildListItems(t: TFunction, groups: ValidityGroups, viewedRegion: ViewedRegion): ListItem[] {
  const origin = { landingCentre: viewedRegion.landingCentre.name }
  const hasActiveCourse = groups.active.some(({ course }) => course)
  const activeHeading = hasActiveCourse ? t('advisories.list.active', origin) : t('advisories.list.regionWide')

  /** Names the origin of the bearings unless the heading of the active group does. */
  function formatInactiveHeading(state: 'upcoming' | 'expired'): string {
    const heading = t(`advisories.list.${state}`)
    const isOriginNeeded = !hasActiveCourse && groups[state].some(({ course }) => course)

    return isOriginNeeded ? `${heading} · ${t('advisories.list.origin', origin)}` : heading
  }

  return [
    ...buildGroupItems(groups.active, activeHeading, formatNeighbourNote(t, groups.active, viewedRegion)),
    ...buildGroupItems(groups.upcoming, formatInactiveHeading('upcoming')),
    ...buildGroupItems(groups.expired, formatInactiveHeading('expired'))
  ]
}
