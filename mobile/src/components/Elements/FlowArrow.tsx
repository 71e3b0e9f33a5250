import { reverseDirection } from '@chakara/domain/geo/compass'
import MoveUp from 'lucide-react-native/icons/move-up'
import type { ReactNode } from 'react'

import { Icon, type IconProps } from './Icon'

type FlowArrowProps = Pick<IconProps, 'color' | 'size'> & {
  directionDeg: number
  /** Wind and waves are stated as `from`, currents as `towards`. */
  convention: 'from' | 'towards'
}

/** Points the way that the air or water moves. */
export function FlowArrow({ directionDeg, convention, color, size }: FlowArrowProps): ReactNode {
  const rotationDeg = convention === 'from' ? reverseDirection(directionDeg) : directionDeg

  return <Icon icon={MoveUp} color={color} size={size} rotationDeg={rotationDeg} />
}
