import { beforeEach, describe, expect, it, vi } from 'vitest'

import { createDeviceAnalysisCore } from './analysisCore'

const { task, models } = vi.hoisted(() => ({
  task: {
    extractFeatures: vi.fn(),
    diarizeAudio: vi.fn(),
    recognizeWords: vi.fn(),
    cancel: vi.fn(),
  },
  models: { prepareSpeakerModels: vi.fn(), prepareSpeechModel: vi.fn() },
}))
vi.mock('phonolith-analysis', () => ({ createAnalysisTask: () => task }))
vi.mock('@dr.pogodin/react-native-fs', () => ({
  TemporaryDirectoryPath: '/tmp',
}))
vi.mock('./analysisModels', () => ({ createAnalysisModels: () => models }))

const core = createDeviceAnalysisCore()

beforeEach(() => {
  vi.resetAllMocks()
})

describe('createDeviceAnalysisCore', () => {
  it('passes an automatic speaker count as undefined, which Nitro requires', async () => {
    models.prepareSpeakerModels.mockResolvedValue('/models')
    await core.diarizeAudio({ wavPath: '/a.wav', speakerCount: null })
    expect(task.diarizeAudio.mock.calls[0][0]).toEqual({
      wavPath: '/a.wav',
      modelsDirectory: '/models',
    })
  })

  it('reads the error code from a rejection', async () => {
    task.extractFeatures.mockRejectedValue(
      new Error('damaged_file: no data chunk')
    )
    expect((await core.extractFeatures('/a.wav')).errorCode).toBe(
      'damaged_file'
    )
  })

  it("gives an unexpected rejection the call's own error code", async () => {
    task.extractFeatures.mockRejectedValue(new Error('std::bad_alloc'))
    expect((await core.extractFeatures('/a.wav')).errorCode).toBe(
      'analysis_failed'
    )
  })

  it('reports a speech model that cannot be copied', async () => {
    models.prepareSpeechModel.mockRejectedValue(new Error('ENOENT'))
    expect(
      (await core.recognizeWords({ wavPath: '/a.wav', ranges: [] })).errorCode
    ).toBe('speech_model_unavailable')
  })

  it('cancels without waiting for the native call', async () => {
    task.extractFeatures.mockReturnValue(new Promise(() => {}))
    const controller = new AbortController()
    const pendingResult = core.extractFeatures('/a.wav', {
      signal: controller.signal,
    })
    controller.abort()
    expect((await pendingResult).errorCode).toBe('cancelled')
    expect(task.cancel).toHaveBeenCalledOnce()
  })

  it('starts nothing for an aborted signal', async () => {
    await core.extractFeatures('/a.wav', { signal: AbortSignal.abort() })
    expect(task.extractFeatures).not.toHaveBeenCalled()
  })
})
