import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { FIXED_COLORS, RADII } from '@/components/theme'
import type { LibraryItem } from '@/features/library/libraryStore'
import type { ProcessingJob } from '@/features/processing/processingProgress'

import { GrowingSculpture } from './GrowingSculpture'
import { WaitingRings } from './WaitingRings'

interface ProcessingPictureProps {
  job: ProcessingJob
  item?: LibraryItem
}

export function ProcessingPicture({
  job: { audioAnalysis, diarization, progress },
  item,
}: ProcessingPictureProps): ReactElement {
  return (
    <View aria-hidden style={styles.picture}>
      {item && audioAnalysis && diarization ? (
        <GrowingSculpture
          item={item}
          audioAnalysis={audioAnalysis}
          diarization={diarization}
          fraction={progress}
        />
      ) : (
        <WaitingRings />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  picture: {
    flexGrow: 1,
    minHeight: 140,
    maxHeight: 360,
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.picture,
  },
})
