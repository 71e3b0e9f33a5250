import type { ColorToken } from '@constants/colors'
import { useAppearance } from '@hooks/useAppearance'
import type { ReactNode } from 'react'
import Svg, { Circle, Path, Rect } from 'react-native-svg'

export type SwatchProps = {
  shape: 'zone' | 'area' | 'arrow' | 'route' | 'dashes' | 'boat' | 'marker' | 'fill'
  color: ColorToken
}

const ZONE_PATH = 'M6 17c5 0 6-10 11-10s4 4 9 4'

/** A miniature of a chart symbol. */
export function Swatch({ shape, color }: SwatchProps): ReactNode {
  const { colors } = useAppearance()
  const paint = colors[color]

  return (
    <Svg aria-hidden width={32} height={24} fill="none" strokeLinecap="round" strokeLinejoin="round">
      {shape === 'zone' && <Path d={ZONE_PATH} stroke={paint} strokeWidth={10} opacity={0.2} />}
      {shape === 'zone' && <Path d={ZONE_PATH} stroke={paint} strokeWidth={2.4} />}
      {shape === 'area' && (
        <Path d="M5 7l14-4 8 8-4 10-15-3Z" stroke={paint} strokeWidth={2} fill={paint} fillOpacity={0.25} />
      )}
      {shape === 'arrow' && <Path d="M4 12h24m-6-5 6 5-6 5" stroke={paint} strokeWidth={2.4} />}
      {shape === 'route' && <Path d="M3 19 12 6l8 11 9-11" stroke={paint} strokeWidth={3} />}
      {shape === 'dashes' && <Path d="M2 12h6m5 0h6m5 0h6" stroke={paint} strokeWidth={2.4} />}
      {shape === 'boat' && <Circle cx={16} cy={12} r={12} fill={paint} opacity={0.22} />}
      {shape === 'boat' && <Circle cx={16} cy={12} r={6.5} fill={paint} stroke={colors.onBrand} strokeWidth={2} />}
      {shape === 'marker' && <Circle cx={16} cy={12} r={7.5} fill={paint} stroke={colors.text} strokeWidth={3} />}
      {shape === 'fill' && <Rect x={4} y={3} width={24} height={18} rx={2} fill={paint} stroke={colors.chartCoast} />}
    </Svg>
  )
}
