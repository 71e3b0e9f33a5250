import type { AdvisoryType } from '@chakara/domain/advisories/advisory'
import { useState } from 'react'

export type LayerId = AdvisoryType | 'routes' | 'position'

export type MapLayers = {
  hiddenLayers: readonly LayerId[]
  setLayerVisible: (layer: LayerId, isVisible: boolean) => void
}

/** The choice is not stored, so that a layer hidden on one trip cannot hide a bloom on the next. */
export function useMapLayers(): MapLayers {
  const [hiddenLayers, setHiddenLayers] = useState<readonly LayerId[]>([])

  function setLayerVisible(layer: LayerId, isVisible: boolean): void {
    setHiddenLayers(layers => (isVisible ? layers.filter(other => other !== layer) : [...layers, layer]))
  }

  return { hiddenLayers, setLayerVisible }
}
