import { readFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { promisify } from 'node:util'

import { init, type ModuleInfo } from 'license-checker-rseidelsohn'

import { PROJECT_ROOT } from '../../dev/node/projectPaths'
import { getSpdxText, type NoticeWithText } from './licenseTexts'

/** Production dependencies that run only on the developer's machine or on the web. */
const UNSHIPPED_PATTERNS = [
  /^@babel\/(?!runtime$)|^babel-|^@types\//,
  /^@expo\/(?!dom-webview$|log-box$|devtools$)|^expo-modules-autolinking$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(metro-source-map|hermes-compiler|react-devtools-core|patch-package)$/,
  /^(commander|convert-source-map|tinyglobby|ws|yargs|canvaskit-wasm|idb)$/,
  // Listed as Skia in components.ts.
  /^react-native-skia-(android|apple)/,
  // The asset generators of react-native-bootsplash and the icon package.
  /^(detect-indent|fast-glob|node-html-parser|picocolors|prettier|sharp)$/,
  /^(ts-dedent|xml-formatter|find-up|plist)$/,
]

export function isShippedPackage(name: string): boolean {
  return !UNSHIPPED_PATTERNS.some((pattern) => pattern.test(name))
}

function listDependencyNames(packageDirectory: string): string[] {
  const { dependencies = {} } = JSON.parse(
    readFileSync(join(packageDirectory, 'package.json'), 'utf8')
  ) as { dependencies?: Record<string, string> }
  return Object.keys(dependencies).filter(isShippedPackage)
}

function createPackageNotice(module: ModuleInfo): NoticeWithText {
  const { name = '', licenseFile = '', publisher } = module
  const license = String(module.licenses)
  const notice = { category: 'package', name, license } as const
  // Without a license file, the checker reports the README or nothing.
  return /licen[cs]e|copying/i.test(basename(licenseFile))
    ? { ...notice, text: readFileSync(licenseFile, 'utf8') }
    : {
        ...notice,
        copyright: `Copyright ${publisher ?? `the ${name} authors`}`,
        text: getSpdxText(license),
      }
}

/** The app's dependencies and theirs, by name; one notice for each name. */
export async function listPackageNotices(): Promise<NoticeWithText[]> {
  const modules = Object.values(
    await promisify(init)({
      start: PROJECT_ROOT,
      production: true,
      excludePrivatePackages: true,
      customFormat: { name: '' },
    })
  )
  const shippedNames = new Set(listDependencyNames(PROJECT_ROOT))
  const notices: NoticeWithText[] = []
  // A Set's iterator also visits the names that are added on the way.
  for (const name of shippedNames) {
    const versions = modules.filter((module) => module.name === name)
    for (const { path = '' } of versions) {
      listDependencyNames(path).forEach((child) => shippedNames.add(child))
    }
    notices.push(...versions.slice(-1).map(createPackageNotice))
  }
  return notices.sort((left, right) =>
    left.name.localeCompare(right.name, 'en')
  )
}
