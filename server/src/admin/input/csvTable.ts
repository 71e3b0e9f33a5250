import { CsvError, type Options, parse } from 'csv-parse/sync'
import type { z } from 'zod'

import { OperatorError } from '../../OperatorError'
import { toSlug } from './cellSchemas'
import { readInputFile } from './inputFile'

const DELIMITERS = [',', ';', '\t']
const MAX_HEADER_ROW_NUMBER = 20

/** `location` names the file and the line, for error messages. */
type CsvRecord = { cells: string[]; location: string }
export type CsvRow<Values> = { values: Values; location: string }

/** Omits empty rows, and normalises the white space and the Unicode form of each cell. */
function parseRecords(filePath: string, content: Buffer, options: Options): CsvRecord[] {
  const records: CsvRecord[] = []
  try {
    parse(content, {
      ...options,
      bom: true,
      ltrim: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
      on_record(cells, { lines }) {
        records.push({
          cells: cells.map(cell => cell.normalize().replace(/\s+/g, ' ').trim()),
          location: `${filePath}, line ${lines}`
        })

        return null
      }
    })
  } catch (error) {
    throw error instanceof CsvError ? new OperatorError(`${filePath}: ${error.message}`) : error
  }

  return records
}

function findCellIndexes(headerCells: string[], column: string): number[] {
  return headerCells.flatMap((cell, index) => (toSlug(cell) === toSlug(column) ? [index] : []))
}

/** Returns the records from the header onwards. The delimiter is the one that splits a row into all of `columns`. */
function parseTable(filePath: string, content: Buffer, columns: string[]): CsvRecord[] {
  let fewestMissingColumns = columns
  for (const delimiter of DELIMITERS) {
    const firstRecords = parseRecords(filePath, content, { delimiter, to: MAX_HEADER_ROW_NUMBER })
    for (const [index, { cells }] of firstRecords.entries()) {
      const missingColumns = columns.filter(column => findCellIndexes(cells, column).length === 0)
      if (missingColumns.length === 0) return parseRecords(filePath, content, { delimiter }).slice(index)
      if (missingColumns.length < fewestMissingColumns.length) fewestMissingColumns = missingColumns
    }
  }

  throw new OperatorError(`${filePath}: columns missing from the CSV header: ${fewestMissingColumns.join(', ')}`)
}

function getColumnIndex(header: CsvRecord, column: string): number {
  const indexes = findCellIndexes(header.cells, column)
  if (indexes.length > 1) throw new OperatorError(`${header.location}: column ${column} occurs ${indexes.length} times`)

  return indexes[0]!
}

/** Reads the columns that `rowSchema` names, in any order and letter case. Ignores other columns and title rows. */
export async function readCsvTable<Schema extends z.ZodObject>(
  filePath: string,
  rowSchema: Schema
): Promise<CsvRow<z.output<Schema>>[]> {
  const columns = Object.keys(rowSchema.shape)
  const [header, ...records] = parseTable(filePath, await readInputFile(filePath), columns)
  if (!header || records.length === 0) throw new OperatorError(`${filePath}: no data rows follow the header`)

  const columnIndexes = columns.map(column => [column, getColumnIndex(header, column)] as const)
  const columnCount = header.cells.findLastIndex(Boolean) + 1

  return records.map(({ cells, location }) => {
    // An unquoted decimal comma splits a number into two cells, of which the first is still a valid number.
    if (cells.slice(columnCount).some(Boolean)) {
      throw new OperatorError(`${location}: row has more values than the ${columnCount} columns of the header`)
    }

    const cellByColumn = Object.fromEntries(columnIndexes.map(([column, index]) => [column, cells[index] ?? '']))
    const result = rowSchema.safeParse(cellByColumn)
    if (result.success) return { values: result.data, location }

    const { path, message } = result.error.issues[0]!
    const column = String(path[0])
    throw new OperatorError(`${location}: ${column} ${message}, received ${JSON.stringify(cellByColumn[column])}`)
  })
}
