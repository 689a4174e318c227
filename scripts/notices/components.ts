/** What ships in the app without being an npm package of its own. */
import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import type { Notice, NoticeCategory } from '@/features/licenses/noticesFormat'

import { PROJECT_ROOT } from '../../dev/node/projectPaths'
import { getSpdxText, type NoticeWithText } from './licenseTexts'

type Component = [
  name: string,
  spdxId: string,
  copyrightHolder: string,
  descriptionKey?: Notice['descriptionKey'],
]

const META_COPYRIGHT_HOLDER = 'Meta Platforms, Inc. and affiliates'

// prettier-ignore
const COMPONENTS: Record<Exclude<NoticeCategory, 'package'>, Component[]> = {
  model: [
    ['Silero VAD v6', 'MIT', 'Silero Team', 'voiceActivity'],
    ['Kaldi x-vector (vosk-model-spk-0.4)', 'Apache-2.0', 'Alpha Cephei Inc.', 'speakerEmbedding'],
    ['Vosk small English', 'Apache-2.0', 'Alpha Cephei Inc.', 'speechRecognition'],
    ['GloVe word vectors', 'PDDL-1.0', 'Stanford University', 'wordVectors'],
  ],
  example: [
    ['CMU ARCTIC voices slt and rms', 'MIT-Festival', 'Carnegie Mellon University and Nagoya Institute of Technology', 'dialogue'],
    ['LibriVox reading', 'BSD-2-Clause', 'Carnegie Mellon University and Alpha Cephei Inc. (PocketSphinx)', 'solo'],
    ['FluidR3 sound font', 'MIT', '2000-2002, 2008 Frank Wen; 2008 Toby Smithe', 'music'],
  ],
  font: [
    ['Inter', 'OFL-1.1', '2016 The Inter Project Authors'],
    ['JetBrains Mono', 'OFL-1.1', '2020 The JetBrains Mono Project Authors'],
    ['Lucide', 'ISC', 'Lucide Contributors; Cole Bemis (Feather)'],
  ],
  native: [
    // Analysis
    ['Vosk', 'Apache-2.0', 'Alpha Cephei Inc.'],
    ['Kaldi', 'Apache-2.0', 'The Kaldi authors'],
    ['OpenFST', 'Apache-2.0', 'Google LLC'],
    ['OpenBLAS', 'BSD-3-Clause', 'The OpenBLAS Project; Lab of Parallel Software and Computational Science, ISCAS'],
    ['CLAPACK', 'BSD-3-Clause', 'The University of Tennessee'],
    ['r8brain-free-src', 'MIT', '2013-2025 Aleksey Vaneev; FFT functions 1996-2001 Takuya Ooura'],
    // Inside react-native-audio-api
    ['Oboe', 'Apache-2.0', 'The Android Open Source Project'],
    ['miniaudio', 'MIT-0', '2023 David Reid'],
    ['concurrentqueue', 'BSD-2-Clause', '2013-2020 Cameron Desrochers'],
    ['cpp-base64', 'Zlib', '2004-2017, 2020-2022 René Nyffenegger; 2023 Kevin Heifner'],
    // Inside @shopify/react-native-skia
    ['Skia', 'BSD-3-Clause', 'Google LLC'],
    ['FreeType', 'FTL', 'The FreeType Project'],
    ['HarfBuzz', 'MIT-Modern-Variant', 'Google, Inc., Behdad Esfahbod and the other HarfBuzz authors'],
    ['ICU', 'Unicode-3.0', 'Unicode, Inc.'],
    ['libjpeg-turbo', 'IJG', 'The Independent JPEG Group and the libjpeg-turbo Project'],
    ['libpng', 'libpng-2.0', 'The PNG Reference Library Authors'],
    ['libwebp', 'BSD-3-Clause', '2010 Google Inc.'],
    ['Expat', 'MIT', 'Thai Open Source Software Center Ltd, Clark Cooper and the Expat maintainers'],
    ['piex and Wuffs', 'Apache-2.0', 'Google Inc. and the Wuffs Authors'],
    ['zlib', 'Zlib', 'Jean-loup Gailly and Mark Adler'],
    // Inside expo-sqlite
    ['SQLite', 'blessing', 'disclaimed by the SQLite authors'],
    // Inside react-native
    ['Hermes, Yoga and Fresco', 'MIT', META_COPYRIGHT_HOLDER],
    ['Folly, fbjni and SoLoader', 'Apache-2.0', META_COPYRIGHT_HOLDER],
    ['Boost', 'BSL-1.0', 'The Boost authors'],
    ['double-conversion', 'BSD-3-Clause', 'The V8 project authors'],
    ['fast_float', 'MIT', 'The fast_float authors'],
    ['fmt', 'MIT', 'Victor Zverovich and {fmt} contributors'],
    ['glog', 'BSD-3-Clause', 'Google Inc.'],
    ['AndroidX', 'Apache-2.0', 'The Android Open Source Project'],
    ['Kotlin', 'Apache-2.0', 'JetBrains s.r.o. and Kotlin contributors'],
    ['OkHttp and Okio', 'Apache-2.0', 'Square, Inc.'],
  ],
}

const PFFFT_SOURCE_PATH =
  'node_modules/react-native-audio-api/common/cpp/audioapi/libs/pffft/pffft.c'

/** Its license has no SPDX id; the text is the source file's first comment. */
function readPffftNotice(): NoticeWithText {
  const source = readFileSync(join(PROJECT_ROOT, PFFFT_SOURCE_PATH), 'utf8')
  return {
    category: 'native',
    name: 'PFFFT',
    license: 'FFTPACK license',
    text: source.slice('/*'.length, source.indexOf('*/')),
  }
}

export function listComponentNotices(): NoticeWithText[] {
  const notices = Object.entries(COMPONENTS).flatMap(([category, components]) =>
    components.map(([name, license, copyrightHolder, descriptionKey]) => ({
      category: category as NoticeCategory,
      name,
      license,
      copyright: `Copyright ${copyrightHolder}`,
      descriptionKey,
      text: getSpdxText(license),
    }))
  )
  return [...notices, readPffftNotice()]
}
