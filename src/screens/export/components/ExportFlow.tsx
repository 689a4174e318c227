import { type ReactElement, useState } from 'react'

import { useExportSession } from '@/features/export/useExportSession'
import { useVideoExport } from '@/features/export/useVideoExport'
import type { ExportOptions } from '@/features/export/videoFormat'
import type { LoadedSound } from '@/features/library/loadedSounds'
import type { Viewpoint } from '@/features/scene/userCamera'
import { PALETTES } from '@/rendering'

import { ExportFailure } from './ExportFailure'
import { FinishedVideo } from './FinishedVideo'
import { RenderProgress } from './RenderProgress'
import { StillEditor } from './StillEditor'
import { VideoEditor } from './VideoEditor'

interface ExportFlowProps {
  loaded: LoadedSound
  layer: LoadedSound | null
  viewpoint: Viewpoint | undefined
  onBack: () => void
}

/** Shows the step that the export has reached; the choices outlive each step. */
export function ExportFlow({
  loaded,
  layer,
  viewpoint,
  onBack,
}: ExportFlowProps): ReactElement {
  const session = useExportSession(loaded, layer, viewpoint)
  const { state, lastVideo, startExport, returnToEditing } = useVideoExport(
    loaded.sound.id
  )
  const [isStill, setIsStill] = useState(false)
  const { sound, wavPaths, options, composition, playback } = session
  const { speakerColors } = PALETTES[loaded.viewState.paletteIndex]

  function renderVideo(
    quality?: Pick<ExportOptions, 'resolution' | 'fps'>
  ): void {
    playback.getState().release()
    session.changeOptions({ ...quality })
    void startExport(
      { sound, wavPaths, options: { ...options, ...quality } },
      composition
    )
  }

  if (state.phase === 'rendering') {
    return (
      <RenderProgress
        session={session}
        {...state}
        onCancel={returnToEditing}
        onBack={onBack}
      />
    )
  }
  if (state.phase === 'done') {
    return (
      <FinishedVideo
        session={session}
        video={state.video}
        onEdit={returnToEditing}
        onBack={onBack}
      />
    )
  }
  if (state.phase === 'failed') {
    return (
      <ExportFailure
        errorCode={state.errorCode}
        options={options}
        onRender={renderVideo}
        onEdit={returnToEditing}
      />
    )
  }
  if (isStill) {
    return (
      <StillEditor
        session={session}
        speakerColors={speakerColors}
        onClose={() => setIsStill(false)}
      />
    )
  }
  return (
    <VideoEditor
      session={session}
      speakerColors={speakerColors}
      lastVideo={lastVideo}
      onRender={() => renderVideo()}
      onOpenStill={() => setIsStill(true)}
      onBack={onBack}
    />
  )
}
