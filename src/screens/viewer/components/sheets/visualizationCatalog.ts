import type { ImageSourcePropType } from 'react-native'

import {
  VISUALIZATION_GROUPS,
  type VisualizationGroup,
  type VisualizationId,
} from '@/domain/viewState'

export const GROUP_NAMES = Object.keys(
  VISUALIZATION_GROUPS
) as VisualizationGroup[]

export function findVisualizationGroup(
  id: VisualizationId
): VisualizationGroup {
  const [group] = GROUP_NAMES.filter((name) =>
    VISUALIZATION_GROUPS[name].some((memberId) => memberId === id)
  )
  return group
}

export const VISUALIZATION_PICTURES: Record<
  VisualizationId,
  ImageSourcePropType
> = {
  'timbre-manifold': require('../../../../../assets/visualizations/timbre-manifold.jpg'),
  'phase-attractor': require('../../../../../assets/visualizations/phase-attractor.jpg'),
  'strange-attractor': require('../../../../../assets/visualizations/strange-attractor.jpg'),
  'chladni-plate': require('../../../../../assets/visualizations/chladni-plate.jpg'),
  'sound-rings': require('../../../../../assets/visualizations/sound-rings.jpg'),
  'sound-vessel': require('../../../../../assets/visualizations/sound-vessel.jpg'),
  'dialogue-score': require('../../../../../assets/visualizations/dialogue-score.jpg'),
  'prosody-calligraphy': require('../../../../../assets/visualizations/prosody-calligraphy.jpg'),
  ink: require('../../../../../assets/visualizations/ink.jpg'),
  'neon-landscape': require('../../../../../assets/visualizations/neon-landscape.jpg'),
  'semantic-map': require('../../../../../assets/visualizations/semantic-map.jpg'),
}
