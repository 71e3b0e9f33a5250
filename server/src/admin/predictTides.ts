import { parseArgs } from 'node:util'

import { addDays, getIstDate } from '@chakara/domain/time/ist'
import { z } from 'zod'

import harmonicStations from '../../data/tide-constituents.json'
import { type HarmonicStation, predictTideTable } from '../tides/prediction'
import { storeTideTable } from '../tides/queries'
import type { AdminCommand } from './AdminCommand'
import { parseOption } from './input/commandArguments'

const DEFAULT_DAY_COUNT = 365
const MAX_DAY_COUNT = 3650

const dayCountSchema = z.coerce.number().int().min(1).max(MAX_DAY_COUNT)

export const predictTidesCommand: AdminCommand = {
  name: 'predict-tides',
  usage: '[--days N]',
  description: `Predicts N days (default ${DEFAULT_DAY_COUNT}) from harmonic constants, except dates with official events.`,
  async run(commandArguments, { pool, currentTime }) {
    const { values } = parseArgs({
      args: commandArguments,
      options: { days: { type: 'string', default: String(DEFAULT_DAY_COUNT) } }
    })
    const dayCount = parseOption(values.days, dayCountSchema, `--days must be an integer from 1 to ${MAX_DAY_COUNT}`)

    // The curve of the current day starts from the last event of the previous day.
    const firstDate = addDays(getIstDate(currentTime), -1)
    const lastDate = addDays(firstDate, dayCount)
    const table = predictTideTable(harmonicStations as HarmonicStation[], { source: 'TICON-4', firstDate, lastDate })
    const eventCount = await storeTideTable(pool, table)

    return [
      `Events predicted: ${eventCount}, from ${firstDate} to ${lastDate}`,
      `Stations: ${table.stations.map(station => station.name).join(', ')}`,
      `Skipped on dates with official events: ${table.events.length - eventCount}`
    ].join('\n')
  }
}
