import { parseArgs } from 'node:util'

import type { TideEvent } from '@chakara/domain/tides/tide'
import { getIstDate } from '@chakara/domain/time/ist'
import { createTextSchema } from '@chakara/domain/validation/primitives'

import { type StationDetails, storeTideTable } from '../tides/queries'
import type { AdminCommand } from './AdminCommand'
import { getFilePath, parseOption } from './input/commandArguments'
import { readTideTable } from './input/tideTable'

function formatStationSummary(station: StationDetails, events: TideEvent[]): string {
  const times = events
    .filter(event => event.stationId === station.id)
    .map(event => event.time)
    .sort()

  return `  ${station.name}: ${times.length}, from ${getIstDate(times[0]!)} to ${getIstDate(times.at(-1)!)}`
}

export const loadTidesCommand: AdminCommand = {
  name: 'load-tides',
  usage: 'EVENTS.csv [--source NAME]',
  description: 'Loads an official tide table, which replaces the events of its stations on the dates that it covers.',
  async run(commandArguments, { pool }) {
    const { positionals, values } = parseArgs({
      args: commandArguments,
      options: { source: { type: 'string', default: 'INCOIS' } },
      allowPositionals: true
    })
    const source = parseOption(values.source, createTextSchema(1, 80), '--source must be 1 to 80 characters')
    const table = await readTideTable(getFilePath(positionals), source)
    const eventCount = await storeTideTable(pool, table)
    const stationSummaries = table.stations.map(station => formatStationSummary(station, table.events))

    return [`Events loaded: ${eventCount}`, ...stationSummaries].join('\n')
  }
}
