import type { ColorToken } from '@constants/colors'
import { useAppearance } from '@hooks/useAppearance'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

export type IconProps = {
  icon: LucideIcon
  color?: ColorToken
  size?: number
  isFilled?: boolean
  /** Clockwise. */
  rotationDeg?: number
}

/** Icons are decorative: the control or the text beside them carries the screen-reader label. */
export function Icon({ icon: Glyph, color = 'text', size = 22, isFilled, rotationDeg }: IconProps): ReactNode {
  const { colors } = useAppearance()

  return (
    <View aria-hidden style={rotationDeg !== undefined && { transform: [{ rotate: `${rotationDeg}deg` }] }}>
      <Glyph color={colors[color]} size={size} fill={isFilled ? colors[color] : 'none'} />
    </View>
  )
}
