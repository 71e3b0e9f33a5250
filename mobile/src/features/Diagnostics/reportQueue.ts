import { type DiagnosticReport, diagnosticReportSchema, extractCrashDetails } from '@chakara/domain/support/diagnostics'
import { getErrorStatus } from '@infrastructure/api/apiErrors'
import { createStoredValue, type StoredValue } from '@infrastructure/storage/storedValue'
import type { AppServices } from '@stores/appServices'
import type { UserSession } from '@stores/userSession'
import { z } from 'zod'

/** The limit is per kind, so that the start-ups of a long trip leave room for its crashes. */
const MAX_REPORTS_PER_KIND = 10

const sendingSessions = new WeakSet<UserSession>()

function openQueue({ deviceStorage }: AppServices): StoredValue<DiagnosticReport[]> {
  return createStoredValue(deviceStorage, 'diagnosticReports', z.array(diagnosticReportSchema))
}

function storeReport(services: AppServices, report: DiagnosticReport): void {
  const queue = openQueue(services)
  const reports = queue.read() ?? []
  const isFull = reports.filter(({ kind }) => kind === report.kind).length >= MAX_REPORTS_PER_KIND
  // One invalid report would make the whole queue unreadable.
  if (!isFull && diagnosticReportSchema.safeParse(report).success) queue.write([...reports, report])
}

/** Synchronous, so the report is stored before a fatal error ends the process. */
export function storeCrashReport(services: AppServices, error: unknown): void {
  storeReport(services, { kind: 'crash', ...services.deviceInfo, ...extractCrashDetails(error) })
}

export function storeStartupReport(services: AppServices): void {
  const durationMs = services.stopStartupTimer()
  if (durationMs !== null) storeReport(services, { kind: 'startup', ...services.deviceInfo, durationMs })
}

/** Resolves to true when the server has stored `report` or has rejected it as invalid. */
function postReport({ api }: UserSession, report: DiagnosticReport): Promise<boolean> {
  return api.post('/diagnostics', report).then(
    () => true,
    (error: unknown) => getErrorStatus(error) === 400
  )
}

/** Sends the reports oldest first, and leaves the rest for the next call after a failure. Never rejects. */
export async function sendStoredReports(services: AppServices, session: UserSession): Promise<void> {
  if (sendingSessions.has(session)) return

  const queue = openQueue(services)
  sendingSessions.add(session)
  for (const report of queue.read() ?? []) {
    if (!(await postReport(session, report))) break
    queue.write(queue.read()?.slice(1) ?? [])
  }
  sendingSessions.delete(session)
}
