import type { Advisory, AdvisoryInput } from '@chakara/domain/advisories/advisory'
import { useSession } from '@hooks/useSession'
import { useQuery } from '@tanstack/react-query'

import { createEditorListQuery } from '../editorApi'

export type IncomingAdvisory = AdvisoryInput & { id: string }

type PublishedAdvisories = {
  /** `null` until a request made after mounting has succeeded. */
  published: Advisory[] | null
  error: unknown
  retry: () => unknown
}

/** Loads what `incoming` can supersede. Only zones supersede, so other types need no request. */
export function usePublishedAdvisories(incoming: readonly IncomingAdvisory[]): PublishedAdvisories {
  const hasZones = incoming.some(advisory => advisory.type === 'pfz')
  const query = useQuery({ ...createEditorListQuery(useSession(), 'published'), enabled: hasZones })
  const { data, error, isFetchedAfterMount, refetch: retry } = query
  if (!hasZones) return { published: [], error: null, retry }
  if (!isFetchedAfterMount) return { published: null, error: null, retry }
  if (error || !data) return { published: null, error, retry }

  // Another editor, or a request whose response was lost, can have published part of `incoming`.
  const incomingIds = new Set(incoming.map(advisory => advisory.id))

  return { published: data.filter(advisory => !incomingIds.has(advisory.id)), error: null, retry }
}
