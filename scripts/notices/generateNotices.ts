/** Writes the notices for the app and for the repository. */
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { NOTICES_PATH } from '@/features/licenses/noticesFormat'

import {
  BUNDLED_ASSET_DIRECTORY,
  PROJECT_ROOT,
} from '../../dev/node/projectPaths'
import { listComponentNotices } from './components'
import { deduplicateTexts } from './licenseTexts'
import { formatNoticesMarkdown } from './markdown'
import { listPackageNotices } from './packages'

const notices = deduplicateTexts([
  ...listComponentNotices(),
  ...(await listPackageNotices()),
])
await writeFile(
  join(BUNDLED_ASSET_DIRECTORY, NOTICES_PATH),
  `${JSON.stringify(notices, null, 1)}\n`
)
await writeFile(
  join(PROJECT_ROOT, 'THIRD_PARTY_NOTICES.md'),
  formatNoticesMarkdown(notices)
)
console.log(
  `${notices.notices.length} notices, ${notices.texts.length} license texts`
)
