import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Row } from '@/components/Row'
import { SegmentedControl } from '@/components/SegmentedControl'
import { SwitchRow } from '@/components/SwitchRow'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import {
  EXPORT_ASPECTS,
  EXPORT_FRAME_RATES,
  EXPORT_RESOLUTIONS,
} from '@/domain/exportJob'
import type { ExportSession } from '@/features/export/useExportSession'

interface OptionControlProps {
  session: ExportSession
}

export function AspectControl({
  session: { options, changeOptions },
}: OptionControlProps): ReactElement {
  const { t } = useTranslation('export')
  return (
    <SegmentedControl
      label={t('aspect')}
      options={EXPORT_ASPECTS.map((value) => ({ value, label: value }))}
      value={options.aspect}
      onChange={(aspect) => changeOptions({ aspect })}
    />
  )
}

export function QualityControls({
  session: { options, changeOptions },
}: OptionControlProps): ReactElement {
  const { t } = useTranslation('export')
  const isStacked = useIsTextLarge()
  const controlStyle = !isStacked && styles.half
  return (
    <View style={isStacked ? styles.column : styles.row}>
      <SegmentedControl
        label={t('resolution')}
        options={EXPORT_RESOLUTIONS.map((value) => ({
          value,
          label: t('resolutionValue', { resolution: value }),
        }))}
        value={options.resolution}
        onChange={(resolution) => changeOptions({ resolution })}
        style={controlStyle}
      />
      <SegmentedControl
        label={t('frameRate')}
        options={EXPORT_FRAME_RATES.map((value) => ({
          value,
          label: t('frameRateValue', { fps: value }),
        }))}
        value={options.fps}
        onChange={(fps) => changeOptions({ fps })}
        style={controlStyle}
      />
    </View>
  )
}

/** Without a transcript, the reason takes the place of the switch. */
export function SubtitlesRow({
  session: { options, composition, changeOptions },
}: OptionControlProps): ReactElement {
  const { t } = useTranslation('export')
  const { status, lines } = composition.scene.objects[0].sound.transcript
  if (lines.length === 0) {
    return (
      <Row
        icon="captions-off"
        color="textMuted"
        title={t('subtitles.title')}
        description={t(`subtitles.unavailable.${status}`)}
      />
    )
  }
  return (
    <SwitchRow
      icon="captions"
      title={t('subtitles.title')}
      description={
        composition.subtitles?.cues.length === 0
          ? t('subtitles.emptyTrim')
          : undefined
      }
      isOn={options.subtitles}
      onChange={(subtitles) => changeOptions({ subtitles })}
    />
  )
}

export function AngleRow({
  session: { options, userAngle, changeOptions },
}: OptionControlProps): ReactElement {
  const { t } = useTranslation('export')
  if (userAngle === null) {
    return (
      <Row
        icon="video"
        color="textMuted"
        title={t('angle.title')}
        description={t('angle.unavailable')}
      />
    )
  }
  return (
    <SwitchRow
      icon="video"
      title={t('angle.title')}
      isOn={options.angle !== null}
      onChange={(isOn) => changeOptions({ angle: isOn ? userAngle : null })}
    />
  )
}

export function EndingRow({
  session: { options, changeOptions },
}: OptionControlProps): ReactElement {
  const { t } = useTranslation('export')
  return (
    <SwitchRow
      icon="rotate-3d"
      title={t('ending.title')}
      description={t('ending.description')}
      isOn={options.hasEnding}
      onChange={(hasEnding) => changeOptions({ hasEnding })}
    />
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  column: { gap: 8 },
  half: { flex: 1 },
})
