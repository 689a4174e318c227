import { describe, expect, it } from 'vitest'

import { type Notices, NOTICES_PATH } from '@/features/licenses/noticesFormat'

import { readAsset } from '../../dev/node/bundledAssets'
import { dependencies } from '../../package.json'
import { deduplicateTexts, getSpdxText } from './licenseTexts'
import { isShippedPackage } from './packages'

const { notices } = JSON.parse(
  new TextDecoder().decode(await readAsset(NOTICES_PATH))
) as Notices

function createEntry(text: string) {
  return { category: 'package', name: 'a', license: 'MIT', text } as const
}

describe('the committed notices', () => {
  it('name every shipped dependency (if not, run npm run generate:notices)', () => {
    const noticeNames = notices.map(({ name }) => name)

    const missingNames = Object.entries(dependencies)
      .filter(([, version]) => !version.startsWith('file:'))
      .map(([name]) => name)
      .filter((name) => isShippedPackage(name) && !noticeNames.includes(name))

    expect(missingNames).toEqual([])
  })

  it('hold no copyleft or unknown license', () => {
    expect(
      notices.filter(({ license }) => /GPL|MPL|UNKNOWN/.test(license))
    ).toEqual([])
  })
})

describe('deduplicateTexts', () => {
  it('stores texts that differ only in white space once', () => {
    const { notices, texts } = deduplicateTexts(
      ['Free to\nuse.', 'Other.', 'Free  to use.\n'].map(createEntry)
    )

    expect(notices.map(({ textIndex }) => textIndex)).toEqual([0, 1, 0])
    expect(texts).toHaveLength(2)
  })

  it('keeps paragraphs and removes hard line breaks', () => {
    const { texts } = deduplicateTexts([createEntry('A\r\nb.\r\n\r\nC.')])

    expect(texts).toEqual([['A b.', 'C.']])
  })
})

describe('getSpdxText', () => {
  it('omits the template for the copyright holder', () => {
    expect(getSpdxText('MIT')).not.toContain('<year>')
  })
})
