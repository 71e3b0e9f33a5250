import type { DiagnosticReport } from '@chakara/domain/support/diagnostics'
import { DAY_MS } from '@chakara/domain/time/durations'

import type { Queryable } from '../database/pool'

const REPORT_RETENTION_MS = 30 * DAY_MS

export async function insertDiagnosticReport(
  database: Queryable,
  report: DiagnosticReport,
  currentTime: number
): Promise<void> {
  await database.query('INSERT INTO diagnostic_reports (report, received_at) VALUES ($1, $2)', [
    report,
    new Date(currentTime)
  ])
}

export async function deleteExpiredDiagnosticReports(database: Queryable, currentTime: number): Promise<void> {
  await database.query('DELETE FROM diagnostic_reports WHERE received_at < $1', [
    new Date(currentTime - REPORT_RETENTION_MS)
  ])
}
