import { expect, test } from 'vitest'

import { OPPOSITE_ARCHETYPES } from '@/analysis/profiles/archetypes'
import type { Archetype } from '@/domain/speaker'

import { resolveExamplePath } from '../../dev/node/examplePaths'
import { openPreview, pressControl } from '../browser/support/openPreview'
import { describeWithSpeechModel } from '../support/speechModel'

const TWENTY_SECONDS_OR_MORE = /^(00:[2-5]\d|0[1-9]:\d\d)$/

describeWithSpeechModel('recording', () => {
  test('check 3: 20 s of two people give two cards with opposite archetypes and distinct colors', async () => {
    const { page } = await openPreview({
      microphoneWavPath: resolveExamplePath('dialogue', 'audio'),
    })

    await pressControl(page, 'Record')
    await page.getByText(TWENTY_SECONDS_OR_MORE).waitFor()
    await pressControl(page, 'Stop')
    await pressControl(page, 'Voices')

    const cards = page.getByTestId('voice-card')
    await cards.first().waitFor()
    const archetypes = (await cards.getByRole('heading').allTextContents()).map(
      (text) => text.toLowerCase() as Archetype
    )
    expect(archetypes).toEqual([
      archetypes[0],
      OPPOSITE_ARCHETYPES[archetypes[0]],
    ])
    const colors = await cards
      .getByTestId('voice-color')
      .evaluateAll((swatches) =>
        swatches.map((swatch) => swatch.style.backgroundColor)
      )
    expect(new Set(colors).size).toBe(2)
  })
})
