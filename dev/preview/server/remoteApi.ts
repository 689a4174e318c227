import { join, posix } from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'

import { createSuccess } from '@/domain/result'
import type { EncodingSession } from '@/services/media'

import { createAnalysisCore } from '../../node/analysisCore'
import { createAudioDecoder } from '../../node/audioDecoder'
import { createBundledAssets } from '../../node/bundledAssets'
import { createNodeFileSystem } from '../../node/fileSystem'
import { createVideoEncoder } from '../../node/videoEncoder'
import { createVideoThumbnailer } from '../../node/videoThumbnailer'
import type { RemoteApi } from '../protocol'

/** Resolves `..` against the root, so the result cannot leave a directory it is joined to. */
function confinePath(path: string): string {
  return posix.resolve('/', path)
}

/** `closeSignal` cancels the encodings that the page leaves open. */
export async function createRemoteApi(
  dataDirectory: string,
  closeSignal: AbortSignal
): Promise<RemoteApi> {
  const fileSystem = await createNodeFileSystem(dataDirectory)
  const bundledAssets = createBundledAssets(fileSystem)
  const core = createAnalysisCore()
  const sessions: EncodingSession[] = []
  const openSessions = new Set<EncodingSession>()
  closeSignal.addEventListener('abort', () =>
    openSessions.forEach((session) => void session.cancel())
  )

  const resolvePath = (path: string): string =>
    join(dataDirectory, confinePath(path))
  const resolveUri = (uri: string): string =>
    pathToFileURL(resolvePath(fileURLToPath(uri))).href

  return {
    createDirectory: (path) => fileSystem.createDirectory(resolvePath(path)),
    listDirectory: (path) => fileSystem.listDirectory(resolvePath(path)),
    getFileSize: (path) => fileSystem.getFileSize(resolvePath(path)),
    readFile: (path) => fileSystem.readFile(resolvePath(path)),
    readFileRange: (path, offset, length) =>
      fileSystem.readFileRange(resolvePath(path), offset, length),
    writeFile: (path, bytes) => fileSystem.writeFile(resolvePath(path), bytes),
    writeFileRange: (path, offset, bytes) =>
      fileSystem.writeFileRange(resolvePath(path), offset, bytes),
    moveFile: (sourcePath, destinationPath) =>
      fileSystem.moveFile(
        resolvePath(sourcePath),
        resolvePath(destinationPath)
      ),
    removePath: (path) => fileSystem.removePath(resolvePath(path)),
    getFreeByteCount: () => fileSystem.getFreeByteCount(),

    readAsset: (assetPath) => bundledAssets.readAsset(confinePath(assetPath)),
    copyAsset: (assetPath, destinationPath) =>
      bundledAssets.copyAsset(
        confinePath(assetPath),
        resolvePath(destinationPath)
      ),

    decodeAudio: (request, options) =>
      createAudioDecoder().decodeAudio(
        {
          ...request,
          sourceUri: resolveUri(request.sourceUri),
          wavPath: resolvePath(request.wavPath),
        },
        options
      ),
    writeThumbnail: (request) =>
      createVideoThumbnailer().writeThumbnail({
        ...request,
        sourceUri: resolveUri(request.sourceUri),
        outputPath: resolvePath(request.outputPath),
      }),

    async extractFeatures(wavPath, options) {
      const result = await core.extractFeatures(resolvePath(wavPath), options)
      if (!result.ok) return result
      return createSuccess({
        ...result.value,
        featuresFile: new Uint8Array(result.value.featuresFile),
      })
    },
    diarizeAudio: (request, options) =>
      core.diarizeAudio(
        { ...request, wavPath: resolvePath(request.wavPath) },
        options
      ),
    recognizeWords: (request, options) =>
      core.recognizeWords(
        { ...request, wavPath: resolvePath(request.wavPath) },
        options
      ),

    async startEncoding(request) {
      const result = await createVideoEncoder().startEncoding({
        ...request,
        outputPath: resolvePath(request.outputPath),
        wavPaths: request.wavPaths.map(resolvePath),
      })
      if (!result.ok) return result
      openSessions.add(result.value)
      return createSuccess(sessions.push(result.value) - 1)
    },
    appendFrame: (sessionIndex, pixels) =>
      sessions[sessionIndex].appendFrame(pixels),
    finishEncoding(sessionIndex) {
      openSessions.delete(sessions[sessionIndex])
      return sessions[sessionIndex].finish()
    },
    cancelEncoding: (sessionIndex) => sessions[sessionIndex].cancel(),
  }
}
