import { KM_PER_NAUTICAL_MILE, KMH_PER_MPS } from '@chakara/domain/numbers/units'
import { SECOND_MS } from '@chakara/domain/time/durations'
import { z } from 'zod'

/** Open-Meteo writes local times without a zone suffix. The output is the epoch time for a UTC offset of 0. */
const localTimeSchema = z.iso
  .datetime({ local: true })
  .transform(text => Date.parse(`${text}Z`))
  .pipe(z.number())

/** The forecast API and the marine API share this format. */
const responseSchema = z.object({
  utc_offset_seconds: z.int32(),
  hourly_units: z.record(z.string(), z.string()),
  hourly: z.object({ time: z.array(localTimeSchema) }).catchall(z.array(z.number().nullable()))
})

const METRIC_UNITS = new Set(['m/s', '°C', 'mm', 'm', 'hPa', '°', 's', 'wmo code'])

const METRIC_CONVERTERS = new Map<string, (value: number) => number>([
  ['km/h', value => value / KMH_PER_MPS],
  ['kn', value => (value * KM_PER_NAUTICAL_MILE) / KMH_PER_MPS],
  ['mp/h', value => value * 0.44704],
  ['°F', value => (value - 32) / 1.8],
  ['inch', value => value * 25.4],
  ['ft', value => value * 0.3048]
])

/** Returns `undefined` for an unknown unit. */
function convertToMetric(value: number, unit = ''): number | undefined {
  return METRIC_UNITS.has(unit) ? value : METRIC_CONVERTERS.get(unit)?.(value)
}

/** The values of one hour by variable name, in `METRIC_UNITS`. */
export type HourValues<Variable extends string = string> = Partial<Record<Variable, number>>

/**
 * Returns the values of each hour by epoch time. A value is `undefined` when it is `null` in `body`, when its unit is
 * unknown, or when its variable does not have one value per time. Throws a `ZodError` for a malformed body.
 */
export function parseOpenMeteoResponse(body: unknown): Map<number, HourValues> {
  const { utc_offset_seconds: utcOffsetSeconds, hourly_units: units, hourly } = responseSchema.parse(body)
  const { time: localTimes, ...valuesByVariable } = hourly
  const variables = Object.entries(valuesByVariable).filter(([, values]) => values.length === localTimes.length)

  function readHourValues(index: number): HourValues {
    const hourValues: HourValues = {}
    for (const [name, values] of variables) {
      const value = values[index]
      if (typeof value === 'number') hourValues[name] = convertToMetric(value, units[name])
    }

    return hourValues
  }

  return new Map(
    localTimes.map((localTime, index) => [localTime - utcOffsetSeconds * SECOND_MS, readHourValues(index)])
  )
}
