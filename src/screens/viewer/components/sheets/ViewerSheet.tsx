import type { ReactElement } from 'react'

import type { LoadedSound } from '@/features/library/loadedSounds'
import type { ViewerSession } from '@/features/viewer/useViewerSession'
import { PALETTES } from '@/rendering'

import { TranscriptSheet } from '../transcript/TranscriptSheet'
import { LayerSheet } from './LayerSheet'
import { LookSheet } from './LookSheet'
import { MappingsSheet } from './MappingsSheet'
import { PickerSheet } from './PickerSheet'
import type { SheetProps } from './SceneSheet'

export type SheetName = 'picker' | 'transcript' | 'look' | 'mappings' | 'layer'

interface ViewerSheetProps extends SheetProps {
  name: SheetName
  loaded: LoadedSound
  session: ViewerSession
}

export function ViewerSheet({
  name,
  loaded: { sound, analysis },
  session,
  ...sheetProps
}: ViewerSheetProps): ReactElement {
  const { viewState, updateViewState, playback } = session
  switch (name) {
    case 'picker':
      return (
        <PickerSheet
          {...sheetProps}
          visualization={viewState.visualization}
          onSelect={(visualization) => updateViewState({ visualization })}
        />
      )
    case 'transcript':
      return (
        <TranscriptSheet
          {...sheetProps}
          sound={sound}
          analysis={analysis}
          playback={playback}
          speakerColors={PALETTES[viewState.paletteIndex].speakerColors}
        />
      )
    case 'look':
      return <LookSheet {...sheetProps} editor={session} />
    case 'mappings':
      return (
        <MappingsSheet
          {...sheetProps}
          editor={session}
          frames={analysis.frames}
        />
      )
    case 'layer':
      return (
        <LayerSheet
          {...sheetProps}
          editor={session}
          soundId={sound.id}
          playback={playback}
        />
      )
  }
}
