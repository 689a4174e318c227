// `npm version` runs this after it changes package.json and before it commits.

import { readFile, writeFile } from 'node:fs/promises'

import { version } from '../../package.json'
import { applyVersion, GRADLE_PATH, XCODE_PROJECT_PATH } from './version'

const { gradle, xcodeProject } = applyVersion(
  {
    gradle: await readFile(GRADLE_PATH, 'utf8'),
    xcodeProject: await readFile(XCODE_PROJECT_PATH, 'utf8'),
  },
  version
)
await writeFile(GRADLE_PATH, gradle)
await writeFile(XCODE_PROJECT_PATH, xcodeProject)
