import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage } from '@ast-grep/napi'
import { expect, test } from 'vitest'

import { ERROR_CODES } from '@/domain/result'

import nitroConfig from '../../modules/media/nitro.json'
import {
  findCaptures,
  IOS_SOURCE_DIRECTORY,
  listFiles,
  readText,
} from './projectFiles'

const KOTLIN_DIRECTORY =
  'modules/media/android/src/main/java/com/margelo/nitro/phonolith/media'
const SWIFT_DIRECTORY = 'modules/media/ios'
const JNI_TYPES: Record<string, string> = {
  'Array<String>': 'jobjectArray',
  Boolean: 'jboolean',
  ByteBuffer: 'jobject',
  Double: 'jdouble',
  Int: 'jint',
  Long: 'jlong',
  String: 'jstring',
  Unit: 'void',
}

const sources = {
  android: listFiles(KOTLIN_DIRECTORY, '.kt').map(readText).join('\n'),
  ios: listFiles(SWIFT_DIRECTORY, '.swift').map(readText).join('\n'),
}

registerDynamicLanguage({ swift })

test.each(
  [SWIFT_DIRECTORY, IOS_SOURCE_DIRECTORY, 'ios/ShareExtension'].flatMap(
    (directory) => listFiles(directory, '.swift')
  )
)('%s parses', (path) => {
  // The grammar predates access levels on imports.
  const source = readText(path).replace('internal import', 'import')
  const errors = parse('swift', source)
    .root()
    .findAll({ rule: { kind: 'ERROR' } })
  expect(errors.map((node) => node.text())).toEqual([])
})

test.each(['android', 'ios'] as const)(
  'every error code on %s is an ErrorCode',
  (platform) => {
    const errorCodes = findCaptures(
      sources[platform],
      /"([a-z]+_[a-z_]+|cancelled|interrupted)"/g
    )
    expect(errorCodes).toContain('encoder_unsupported')
    expect(ERROR_CODES).toEqual(expect.arrayContaining(errorCodes))
  }
)

test.each(['android', 'ios'] as const)(
  'every Nitro class on %s is implemented',
  (platform) => {
    const expectedNames = Object.entries(nitroConfig.autolinking)
      .filter(([, platforms]) => platform in platforms)
      .map(([name]) => `Hybrid${name}`)
    expect(
      findCaptures(sources[platform], /class (Hybrid\w+) ?: \1Spec/g).sort()
    ).toEqual(expectedNames.sort())
  }
)

test('every external Kotlin function has a JNI function with the same types', () => {
  const kotlinSignatures = Array.from(
    sources.android.matchAll(/external fun (\w+)\(([^)]*)\)(?:: (\w+))?/g),
    ([, name, parameters, returnType = 'Unit']) => [
      name,
      ...[returnType, ...findCaptures(parameters, /: ([\w<>]+)/g)].map(
        (type) => JNI_TYPES[type]
      ),
    ]
  )
  const jniSignatures = Array.from(
    readText('modules/media/android/src/main/cpp/MediaCoreJni.cpp').matchAll(
      /^MEDIA_CORE_FUNCTION\((\w+), (\w+)\)\s*\(JNIEnv\*[^,]*, jobject([^)]*)\)/gm
    ),
    ([, returnType, name, parameters]) => [
      name,
      returnType,
      ...findCaptures(parameters, /,\s+(\w+)/g),
    ]
  )
  expect(jniSignatures).not.toEqual([])
  expect(jniSignatures).toEqual(kotlinSignatures)
})
