import { MAX_TIDE_DAY_COUNT } from '@chakara/domain/tides/tide'
import { DAY_MS } from '@chakara/domain/time/durations'
import { getIstDate, getIstDayStart } from '@chakara/domain/time/ist'
import { createTextSchema, dateSchema } from '@chakara/domain/validation/primitives'
import { Router } from 'express'
import { z } from 'zod'

import type { AppDependencies } from '../AppDependencies'
import { HttpError } from '../http/HttpError'
import { hasTideStation, listTideEvents, listTideStations } from './queries'

const tideQuerySchema = z.object({
  station: createTextSchema(1, 100),
  date: dateSchema.optional(),
  days: z.coerce.number().int().min(1).max(MAX_TIDE_DAY_COUNT).default(1)
})

export function createTideRouter({ pool, getCurrentTime }: AppDependencies): Router {
  const router = Router()

  router.get('/tide-stations', async (_request, response) => {
    response.json({ stations: await listTideStations(pool, getCurrentTime()) })
  })

  router.get('/tides', async (request, response) => {
    const { station, date = getIstDate(getCurrentTime()), days } = tideQuerySchema.parse(request.query)
    const startTime = getIstDayStart(date)
    const events = await listTideEvents(pool, station, startTime, startTime + days * DAY_MS)
    if (events.length === 0 && !(await hasTideStation(pool, station))) {
      throw new HttpError(404, 'station_not_found', `No tide station has the id "${station}"`)
    }

    response.json({ events })
  })

  return router
}
