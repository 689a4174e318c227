import { createWavHeader, WAV_HEADER_BYTE_COUNT } from '@/domain/wav'

/** Interleaves `channels`, clipped to [-1, 1], as 16-bit samples. */
export function encodePcm(channels: Float32Array[]): Uint8Array {
  const samples = new Int16Array(channels[0].length * channels.length)
  channels.forEach((channel, channelIndex) => {
    for (let index = 0; index < channel.length; index++) {
      samples[index * channels.length + channelIndex] = Math.round(
        Math.max(-1, Math.min(1, channel[index])) * 32767
      )
    }
  })
  return new Uint8Array(samples.buffer)
}

export function encodeWav(
  channels: Float32Array[],
  sampleRate: number
): Uint8Array {
  const pcm = encodePcm(channels)
  const wav = new Uint8Array(WAV_HEADER_BYTE_COUNT + pcm.length)
  wav.set(
    createWavHeader({ sampleRate, channelCount: channels.length }, pcm.length)
  )
  wav.set(pcm, WAV_HEADER_BYTE_COUNT)
  return wav
}

export const SILENT_WAV_SAMPLE_RATE = 8000

export function createSilentWav(durationMs: number): Uint8Array {
  const sampleCount = Math.round((durationMs * SILENT_WAV_SAMPLE_RATE) / 1000)
  return encodeWav([new Float32Array(sampleCount)], SILENT_WAV_SAMPLE_RATE)
}
