import catalog from '@/i18n/locales/en/licenses.json'
import {
  NOTICE_CATEGORIES,
  type Notice,
  type Notices,
} from '@/features/licenses/noticesFormat'

function formatNotice({ name, license, copyright, textIndex }: Notice): string {
  const link = `[${license}](#text-${textIndex + 1})`
  return `- ${name}: ${link}${copyright ? `. ${copyright}` : ''}`
}

export function formatNoticesMarkdown({ notices, texts }: Notices): string {
  const blocks = [
    '# Third-party notices',
    'Phonolith ships the works below. `npm run generate:notices` generates this file.',
    ...NOTICE_CATEGORIES.flatMap((category) => [
      `## ${catalog.categories[category]}`,
      notices
        .filter((notice) => notice.category === category)
        .map(formatNotice)
        .join('\n'),
    ]),
    '## License texts',
    ...texts.flatMap((paragraphs, index) => [
      `### Text ${index + 1}`,
      paragraphs
        .map((paragraph) => `> ${paragraph.replace(/^#|</g, '\\$&')}`)
        .join('\n>\n'),
    ]),
  ]
  return `${blocks.join('\n\n')}\n`
}
