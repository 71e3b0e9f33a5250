import { latitudeSchema, longitudeSchema } from '@chakara/domain/geo/position'
import { roundToDecimals } from '@chakara/domain/numbers/rounding'
import { Router } from 'express'
import { z } from 'zod'

import type { AppDependencies } from '../AppDependencies'
import { getSession } from '../auth/authentication'
import { sendGzipJson } from '../http/gzipJson'
import { createForecastCache } from './forecastCache'

const CELL_DECIMAL_COUNT = 2

// Number('') is 0, so an empty parameter is rejected before the conversion.
const numberParameterSchema = z.string().trim().min(1).transform(Number)

const forecastQuerySchema = z.object({
  lat: numberParameterSchema.pipe(latitudeSchema),
  lon: numberParameterSchema.pipe(longitudeSchema)
})

export function createWeatherRouter(dependencies: AppDependencies): Router {
  const forecastCache = createForecastCache(dependencies)
  const router = Router()

  router.get('/weather', async (request, response) => {
    const { lat, lon } = forecastQuerySchema.parse(request.query)
    const cell = { lat: roundToDecimals(lat, CELL_DECIMAL_COUNT), lon: roundToDecimals(lon, CELL_DECIMAL_COUNT) }

    sendGzipJson(request, response, await forecastCache.getGzipBody(cell, getSession(response).userId))
  })

  return router
}
