import { describe, expect, it } from 'vitest'

import { readAsset } from '../../../dev/node/bundledAssets'
import { embedLines, embedText } from './embeddings'
import { openWordVectors, WORD_VECTORS_ASSET_PATH } from './wordVectors'

const findWordVector = openWordVectors(await readAsset(WORD_VECTORS_ASSET_PATH))
const embedder = {
  embedTexts: async (texts) =>
    texts.map((text) => embedText(text, findWordVector)),
}

async function getEmbeddings(texts) {
  const lines = await embedLines(
    texts.map((text) => ({ text })),
    embedder
  )
  return lines.map((line) => line.embedding)
}

function computeCosine(left, right) {
  const dotProduct = left.reduce(
    (sum, value, index) => sum + value * right[index],
    0
  )
  return dotProduct / Math.hypot(...left) / Math.hypot(...right)
}

describe('embeddings', () => {
  it('puts lines of one topic closer than lines of different topics', async () => {
    const [boats, ships, bread] = await getEmbeddings([
      'The boats sailed out of the harbor',
      'A ship was lost at sea',
      'Bake the bread with butter',
      'She cooked soup for dinner',
    ])
    expect(computeCosine(boats, ships)).toBeGreaterThan(0.5)
    expect(computeCosine(boats, bread)).toBeLessThan(0)
  })

  it('weights a frequent word less than a rare one', () => {
    const getNorm = (word) => Math.hypot(...embedText(word, findWordVector))
    expect(getNorm('the')).toBeLessThan(getNorm('harbor') / 10)
  })

  it('centers the lines on zero', async () => {
    const [first, second] = await getEmbeddings(['Rain', 'Piano'])
    expect(computeCosine(first, second)).toBeCloseTo(-1)
  })

  it('leaves a line without known words at zero', async () => {
    const [embedding] = await getEmbeddings(['こんにちは', 'Rain', 'Piano'])
    expect(embedding).toEqual(new Array(100).fill(0))
  })
})
