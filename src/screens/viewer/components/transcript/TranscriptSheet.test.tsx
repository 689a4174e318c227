import { act, fireEvent, screen } from '@testing-library/react-native'
import { FlatList } from 'react-native'
import { afterEach, describe, expect, it, vi } from 'vitest'

import { replaceTranscript } from '@/database/repositories/analysisRepository'
import type { TranscriptStatus } from '@/domain/transcript'
import { RESUME_DELAY_MS } from '@/features/transcript/useFollowing'

import { FAKE_LINE_TEXTS } from '../../../../../dev/fakes/transcript'
import { pressControl } from '../../../../../test/support/screenControls'
import { openViewer } from '../../../../../test/support/viewerFixture'

const THIRD_LINE = new RegExp(FAKE_LINE_TEXTS[2])

async function openTranscript(status?: TranscriptStatus) {
  const viewer = await openViewer(undefined, ({ database }, [soundId]) => {
    if (status) replaceTranscript(database, soundId, { status, lines: [] })
  })
  await pressControl('Transcript')
  const readLines = async () =>
    (await viewer.readStoredSound()).analysis.transcript.lines
  return { ...viewer, readLines }
}

async function openCorrection(text?: string) {
  const viewer = await openTranscript()
  await pressControl('Correct the transcript')
  await pressControl(THIRD_LINE)
  if (text !== undefined)
    fireEvent.changeText(screen.getByLabelText('Words'), text)
  return viewer
}

afterEach(() => void vi.useRealTimers())

describe('lines', () => {
  it('seek with a haptic when tapped', async () => {
    const { controls, getOutput, readLines } = await openTranscript()
    await pressControl(THIRD_LINE)
    expect(getOutput().positionMs).toBe((await readLines())[2].startMs)
    expect(controls.calls.hapticEffects).toEqual(['selection'])
  })

  it('highlight the line and the words that have been spoken', async () => {
    const { advanceAudio, readLines } = await openTranscript()
    await advanceAudio((await readLines())[2].words[1].startMs)
    await screen.findByRole('button', { name: THIRD_LINE, selected: true })
    expect(
      screen.UNSAFE_getAllByProps({ children: 'then listen' })[0].props.style
    ).toEqual({ color: expect.stringMatching(/^#/) })
  })

  it('stop following during a drag, and follow again after a delay', async () => {
    await openTranscript()
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
    const { props } = screen.UNSAFE_getByType(FlatList)
    act(() => props.onScrollBeginDrag())
    act(() => void vi.advanceTimersByTime(RESUME_DELAY_MS))
    expect(screen.queryByText('Current line')).not.toBeNull()
    act(() => props.onScrollEndDrag())
    act(() => void vi.advanceTimersByTime(RESUME_DELAY_MS))
    expect(screen.queryByText('Current line')).toBeNull()
  })
})

describe('correction', () => {
  it('shows the new text', async () => {
    await openCorrection('then listen to the sea')
    await pressControl('Save')
    expect(
      await screen.findByRole('button', { name: /then listen to the sea/ })
    ).toBeTruthy()
  })

  it('stores the new speaker', async () => {
    const { readLines } = await openCorrection()
    const speakerIndex = 1 - (await readLines())[2].speakerIndex
    await pressControl(`Speaker ${speakerIndex + 1}`, 'radio')
    await pressControl('Save')
    expect((await readLines())[2]).toMatchObject({
      speakerIndex,
      isSpeakerEdited: true,
    })
  })

  it('asks before typed text is lost', async () => {
    await openCorrection('new words')
    await pressControl('Cancel')
    await pressControl('Keep editing')
    expect(screen.getByDisplayValue('new words')).toBeTruthy()
  })

  it('keeps typed text when saving fails', async () => {
    const { services } = await openCorrection('new words')
    vi.spyOn(services.transcriber, 'embedTexts').mockRejectedValue(
      new Error('EIO')
    )
    await pressControl('Save')
    await screen.findByText(/couldn’t be saved/)
    expect(screen.getByDisplayValue('new words')).toBeTruthy()
  })
})

describe('sharing', () => {
  it('shares text with the speakers’ names', async () => {
    const { controls } = await openTranscript()
    await pressControl('Share the transcript')
    await pressControl('Text')
    expect(controls.calls.sharedTexts[0]).toContain(
      `Speaker 1:\n${FAKE_LINE_TEXTS[0]}`
    )
  })

  it('shares once on a double tap', async () => {
    const { services } = await openTranscript()
    const shareText = vi
      .spyOn(services.shareSheet, 'shareText')
      .mockReturnValue(new Promise(() => {}))
    await pressControl('Share the transcript')
    await pressControl('Text')
    await pressControl('Text')
    expect(shareText).toHaveBeenCalledOnce()
  })

  it('shares an SRT file named after the sound', async () => {
    const { controls, services } = await openTranscript()
    await pressControl('Share the transcript')
    await pressControl('Subtitles (SRT)')
    const [{ path }] = controls.calls.sharedFiles
    const srt = new TextDecoder().decode(
      await services.fileSystem.readFile(path)
    )
    expect(path).toMatch(/\/Kitchen talk\.srt$/)
    expect(srt).toMatch(/^1\n00:00:\d\d,\d{3} --> /)
  })
})

it('asks before discarding a changed speaker', async () => {
  await openCorrection()
  await pressControl('Speaker 2', 'radio')
  await pressControl('Cancel')
  expect(screen.getByText('Discard your correction?')).toBeTruthy()
})

describe('without lines', () => {
  it.each([
    ['no_speech', 'No speech in this sound'],
    ['not_english', 'This doesn’t sound like English'],
    ['no_words', 'No words found'],
  ] as const)('gives the reason %s', async (status, title) => {
    await openTranscript(status)
    expect(screen.getByText(title)).toBeTruthy()
  })

  it('transcribes a skipped sound with progress', async () => {
    const { controls } = await openTranscript('skipped')
    controls.taskDurationMs = 300
    await pressControl('Transcribe now')
    expect(screen.getByRole('progressbar')).toBeTruthy()
    expect(
      await screen.findByRole(
        'button',
        { name: 'Share the transcript' },
        { timeout: 20_000 }
      )
    ).toBeTruthy()
  })

  it('offers Retry when the speech model does not load', async () => {
    const { controls } = await openTranscript('skipped')
    controls.failures.transcriber = 'speech_model_unavailable'
    await pressControl('Transcribe now')
    await screen.findByText(/speech model couldn’t be loaded/)
    expect(screen.getByRole('button', { name: 'Retry' })).toBeTruthy()
  })
})
