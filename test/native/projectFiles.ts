import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { XMLParser } from 'fast-xml-parser'
import { parse, type PlistObject } from 'plist'

export const ANDROID_SOURCE_DIRECTORY = 'android/app/src'
export const IOS_SOURCE_DIRECTORY = 'ios/Phonolith'

const REPEATED_TAGS = ['uses-permission', 'intent-filter', 'data', 'exclude']

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (tagName) => REPEATED_TAGS.includes(tagName),
})

export function readText(path: string): string {
  return readFileSync(path, 'utf8')
}

export function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith(extension))
    .map((path) => join(directory, path))
}

/** Returns the first capture group of every match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), (match) => match[1])
}

/** `path` is relative to `ANDROID_SOURCE_DIRECTORY`. */
export function readAndroidXml(path: string): ReturnType<XMLParser['parse']> {
  return xmlParser.parse(readText(join(ANDROID_SOURCE_DIRECTORY, path)), true)
}

export function readPlist(name: string): PlistObject {
  return parse(readText(join(IOS_SOURCE_DIRECTORY, name))) as PlistObject
}
