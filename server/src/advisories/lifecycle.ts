import type { Advisory, AdvisoryInput, Publication } from '@chakara/domain/advisories/advisory'
import { toIsoString } from '@chakara/domain/time/ist'

import { buildAlertText } from '../alerts/alertText'
import type { PushSender } from '../alerts/PushSender'
import type { Queryable } from '../database/pool'
import { HttpError } from '../http/HttpError'
import {
  type AlertGroup,
  findAdvisoriesById,
  listAlertGroups,
  listUnknownIds,
  markPublished,
  markWithdrawn,
  upsertAdvisories
} from './queries'

/** `database` and `pushSender` belong to one `runAdvisoryTransaction`. */
export type EditorContext = { database: Queryable; pushSender: PushSender; editorId: string; currentTime: number }

function createNotFoundError(id: string): HttpError {
  return new HttpError(404, 'advisory_not_found', `No advisory has the id ${id}`)
}

async function assertAdvisoriesExist(database: Queryable, ids: string[]): Promise<void> {
  const [unknownId] = await listUnknownIds(database, ids)
  if (unknownId) throw createNotFoundError(unknownId)
}

async function sendAlert(pushSender: PushSender, { region, ...details }: AlertGroup): Promise<void> {
  const { title, body } = buildAlertText(region, details)
  await pushSender.send([region], title, body, details)
}

export function buildDraft(id: string, input: AdvisoryInput, currentTime: number): Advisory {
  return { id, ...input, status: 'draft', publishedBy: null, updatedAt: toIsoString(currentTime) }
}

/**
 * Keeps the status. An edit of a published advisory alerts when it changes the alert kind or the region, or when it
 * extends an expired validity.
 */
export async function editAdvisory(context: EditorContext, id: string, input: AdvisoryInput): Promise<Advisory> {
  const { database, pushSender, currentTime } = context
  const stored = (await findAdvisoriesById(database, [id])).get(id)
  if (!stored) throw createNotFoundError(id)

  const edited = { ...stored, ...input, updatedAt: toIsoString(currentTime) }
  // The phone builds the title from landingCentreName when that is set, which would hide the editor's title.
  if (edited.title !== stored.title && edited.landingCentreName === stored.landingCentreName) {
    edited.landingCentreName = null
  }

  const [previousGroup] = await listAlertGroups(database, [id], currentTime)
  await upsertAdvisories(database, [edited])
  const [group] = await listAlertGroups(database, [id], currentTime)
  if (group && (group.kind !== previousGroup?.kind || group.region !== previousGroup.region)) {
    await sendAlert(pushSender, group)
  }

  return edited
}

/** Edits the advisory when `id` exists, so that a retry after a lost response creates no second draft. */
export async function createAdvisory(context: EditorContext, id: string, input: AdvisoryInput): Promise<Advisory> {
  if ((await findAdvisoriesById(context.database, [id])).has(id)) return editAdvisory(context, id, input)

  const draft = buildDraft(id, input, context.currentTime)
  await upsertAdvisories(context.database, [draft])

  return draft
}

export async function withdrawAdvisories({ database, currentTime }: EditorContext, ids: string[]): Promise<void> {
  await assertAdvisoriesExist(database, ids)
  await markWithdrawn(database, ids, currentTime)
}

/** Sends one alert per region and kind for the advisories that were not already published. */
export async function publishAdvisories(context: EditorContext, { ids, withdrawIds }: Publication): Promise<void> {
  const { database, pushSender, editorId, currentTime } = context
  await withdrawAdvisories(context, withdrawIds)
  await assertAdvisoriesExist(database, ids)

  const publishedIds = await markPublished(database, ids, editorId, currentTime)
  for (const group of await listAlertGroups(database, publishedIds, currentTime)) {
    await sendAlert(pushSender, group)
  }
}
