import { isInsideChartArea } from '@chakara/domain/geo/bounds'
import type { Position } from '@chakara/domain/geo/position'
import { formatLatitude, formatLongitude } from '@chakara/domain/geo/positionFormat'
import { type AngleErrorCode, parseLatitude, parseLongitude } from '@chakara/domain/geo/positionParsing'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

export const LATITUDE_EXAMPLE = '09 17.500 N'
export const LONGITUDE_EXAMPLE = '079 18.250 E'

type AngleInput = { value: string; onChangeText: (text: string) => void; error: string | undefined }

export type PositionInput = {
  latitude: AngleInput
  longitude: AngleInput
  /** An error of the two values together. */
  error: string | undefined
  /** `null` while the text is invalid. */
  position: Position | null
  /** True when either text differs from that of the initial position. */
  isDirty: boolean
  setPosition: (position: Position) => void
  /** Shows the errors, if any, and returns `position`. */
  validate: () => Position | null
}

/** Holds the text of a typed position for `PositionFields`. */
export function usePositionInput(initialPosition: Position | null, isLimitedToChart: boolean): PositionInput {
  const { t } = useTranslation()
  const initialLatitudeText = initialPosition ? formatLatitude(initialPosition.lat) : ''
  const initialLongitudeText = initialPosition ? formatLongitude(initialPosition.lon) : ''
  const [latitudeText, setLatitudeText] = useState(initialLatitudeText)
  const [longitudeText, setLongitudeText] = useState(initialLongitudeText)
  const [areErrorsVisible, setAreErrorsVisible] = useState(false)

  const latitude = parseLatitude(latitudeText)
  const longitude = parseLongitude(longitudeText)
  const parsedPosition = latitude.error || longitude.error ? null : { lat: latitude.value, lon: longitude.value }
  const isOutsideChart = isLimitedToChart && parsedPosition !== null && !isInsideChartArea(parsedPosition)
  const position = isOutsideChart ? null : parsedPosition

  function describeError(
    errorCode: AngleErrorCode | undefined,
    example: string,
    maxDegrees: number
  ): string | undefined {
    return areErrorsVisible && errorCode ? t(`form.position.error.${errorCode}`, { example, maxDegrees }) : undefined
  }

  return {
    latitude: {
      value: latitudeText,
      onChangeText: setLatitudeText,
      error: describeError(latitude.error, LATITUDE_EXAMPLE, 90)
    },
    longitude: {
      value: longitudeText,
      onChangeText: setLongitudeText,
      error: describeError(longitude.error, LONGITUDE_EXAMPLE, 180)
    },
    error: areErrorsVisible && isOutsideChart ? t('form.position.outsideChart') : undefined,
    position,
    isDirty: latitudeText !== initialLatitudeText || longitudeText !== initialLongitudeText,
    setPosition({ lat, lon }) {
      setLatitudeText(formatLatitude(lat))
      setLongitudeText(formatLongitude(lon))
    },
    validate() {
      setAreErrorsVisible(true)

      return position
    }
  }
}
