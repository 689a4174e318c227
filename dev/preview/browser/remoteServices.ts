import { createEngines } from '@/analysis/createEngines'
import { createSuccess } from '@/domain/result'
import type { AnalysisCore } from '@/services/analysisCore'
import type { VideoEncoder } from '@/services/media'
import type { Services } from '@/services/Services'
import type { BundledAssets, FileSystem } from '@/services/storage'

import type { CallRemote } from './remoteConnection'

type RemoteServices = Pick<
  Services,
  | 'fileSystem'
  | 'bundledAssets'
  | 'audioDecoder'
  | 'videoEncoder'
  | 'videoThumbnailer'
  | 'audioAnalyzer'
  | 'diarizer'
  | 'transcriber'
>

function createRemoteFileSystem(call: CallRemote): FileSystem {
  return {
    libraryDirectory: '/library',
    cacheDirectory: '/cache',
    createDirectory: (path) => call('createDirectory', [path]),
    listDirectory: (path) => call('listDirectory', [path]),
    getFileSize: (path) => call('getFileSize', [path]),
    readFile: (path) => call('readFile', [path]),
    readFileRange: (...parameters) => call('readFileRange', parameters),
    writeFile: (...parameters) => call('writeFile', parameters),
    writeFileRange: (...parameters) => call('writeFileRange', parameters),
    moveFile: (...parameters) => call('moveFile', parameters),
    removePath: (path) => call('removePath', [path]),
    getFreeByteCount: () => call('getFreeByteCount', []),
  }
}

function createRemoteAnalysisCore(call: CallRemote): AnalysisCore {
  return {
    async extractFeatures(wavPath, options) {
      const result = await call('extractFeatures', [wavPath], options)
      if (!result.ok) return result
      const { featuresFile, featureCpuMs } = result.value
      return createSuccess({
        featuresFile: featuresFile.slice().buffer,
        featureCpuMs,
      })
    },
    diarizeAudio: (request, options) =>
      call('diarizeAudio', [request], options),
    recognizeWords: (request, options) =>
      call('recognizeWords', [request], options),
  }
}

function createRemoteVideoEncoder(call: CallRemote): VideoEncoder {
  return {
    async startEncoding(request) {
      const result = await call('startEncoding', [request])
      if (!result.ok) return result
      const sessionIndex = result.value
      return createSuccess({
        appendFrame: (pixels) => call('appendFrame', [sessionIndex, pixels]),
        finish: () => call('finishEncoding', [sessionIndex]),
        cancel: () => call('cancelEncoding', [sessionIndex]),
      })
    },
  }
}

/** The services that the page forwards to the Node stand-ins. */
export function createRemoteServices(call: CallRemote): RemoteServices {
  const bundledAssets: BundledAssets = {
    readAsset: (assetPath) => call('readAsset', [assetPath]),
    copyAsset: (...parameters) => call('copyAsset', parameters),
  }
  return {
    ...createEngines(createRemoteAnalysisCore(call), bundledAssets),
    bundledAssets,
    fileSystem: createRemoteFileSystem(call),
    audioDecoder: {
      decodeAudio: (request, options) =>
        call('decodeAudio', [request], options),
    },
    videoEncoder: createRemoteVideoEncoder(call),
    videoThumbnailer: {
      writeThumbnail: (request) => call('writeThumbnail', [request]),
    },
  }
}
