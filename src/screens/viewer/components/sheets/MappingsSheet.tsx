import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Row } from '@/components/Row'
import type { FrameFeatures } from '@/domain/frames'
import type { Mapping } from '@/domain/viewState'
import { replaceMapping, suggestMapping } from '@/features/viewer/mappingEdits'
import type { ViewStateEditor } from '@/features/viewer/viewStateStore'
import { getMappings, PALETTES } from '@/rendering'

import { MappingRow } from './MappingRow'
import { SceneSheet, type SheetProps } from './SceneSheet'

interface MappingsSheetProps extends SheetProps {
  editor: ViewStateEditor
  frames: FrameFeatures
}

export function MappingsSheet({
  editor: { viewState, updateViewState },
  frames,
  ...sheetProps
}: MappingsSheetProps): ReactElement {
  const { t } = useTranslation(['viewer', 'scene'])
  const { visualization } = viewState
  const { [visualization]: customMappings, ...otherMappings } =
    viewState.mappings
  const mappings = getMappings(viewState)
  const suggestion = suggestMapping(mappings)

  function setMappings(newMappings: Mapping[]): void {
    updateViewState({
      mappings: { ...otherMappings, [visualization]: newMappings },
    })
  }

  return (
    <SceneSheet
      {...sheetProps}
      title={t('tools.mappings')}
      subtitle={t('mappings.subtitle', {
        visualization: t(`scene:visualizations.${visualization}`),
      })}
      footer={
        <>
          <Button
            label={t('mappings.add')}
            icon="plus"
            variant="secondary"
            isCompact
            isDisabled={suggestion === null}
            onPress={() => suggestion && setMappings([...mappings, suggestion])}
            style={styles.add}
          />
          <Button
            label={t('mappings.reset')}
            icon="rotate-ccw"
            variant="neutral"
            isCompact
            isDisabled={customMappings === undefined}
            onPress={() => updateViewState({ mappings: otherMappings })}
            style={styles.reset}
          />
        </>
      }
    >
      <Card>
        {mappings.length === 0 && (
          <Row icon="unlink" color="textMuted" title={t('mappings.empty')} />
        )}
        {mappings.map((mapping, index) => (
          <MappingRow
            key={index}
            mapping={mapping}
            frames={frames}
            color={PALETTES[viewState.paletteIndex].speakerColors[0]}
            onChange={(replacement) =>
              setMappings(replaceMapping(mappings, index, replacement))
            }
            onRemove={() =>
              setMappings(mappings.filter((other) => other !== mapping))
            }
          />
        ))}
      </Card>
    </SceneSheet>
  )
}

const styles = StyleSheet.create({
  add: { flexGrow: 1 },
  reset: { flexGrow: 1, flexShrink: 1 },
})
