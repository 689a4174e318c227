/* global AudioWorkletProcessor, registerProcessor */

const BUFFER_LENGTH = 4096

/** Posts the first input channel in buffers of BUFFER_LENGTH samples. */
class RecorderProcessor extends AudioWorkletProcessor {
  buffer = new Float32Array(BUFFER_LENGTH)
  sampleCount = 0

  process([[samples]]) {
    if (!samples) return true
    this.buffer.set(samples, this.sampleCount)
    this.sampleCount = (this.sampleCount + samples.length) % BUFFER_LENGTH
    if (this.sampleCount === 0) this.port.postMessage(this.buffer)
    return true
  }
}

registerProcessor('recorder', RecorderProcessor)
