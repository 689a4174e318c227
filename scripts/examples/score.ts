/** "Night piano": 16 bars in A minor that build to one climax and end in C major. */

export const BEATS_PER_MINUTE = 100
export const BEATS_PER_BAR = 4

/** A MIDI note number, and times in beats from the start of the bar. */
type Note = [pitch: number, startBeat: number, beatCount: number]

export interface Bar {
  /** Bass note first, then the four notes of the arpeggio. */
  chord: number[]
  /** In (0, 1]. */
  velocity: number
  melody: Note[]
}

export interface Part {
  /** A zero-based General MIDI program, or the percussion channel. */
  instrument: number | 'percussion'
  /** Multiplies the velocity of each bar. */
  gain: number
  /** Zero-based and inclusive. */
  barRange: [first: number, last: number]
  getNotes(bar: Bar): Note[]
}

const A_MINOR = [45, 57, 60, 64, 71]
const F_MAJOR = [41, 53, 60, 64, 69]
const C_MAJOR = [48, 55, 60, 64, 67]
const G_MAJOR = [43, 55, 59, 62, 67]
const D_MINOR = [38, 57, 62, 65, 69]
const E_MAJOR = [40, 56, 59, 64, 68]

// prettier-ignore
export const BARS: Bar[] = [
  { chord: A_MINOR, velocity: 0.5, melody: [[76, 0, 1.5], [81, 1.5, 0.5], [83, 2, 1], [84, 3, 1]] },
  { chord: F_MAJOR, velocity: 0.52, melody: [[81, 0, 3], [76, 3, 1]] },
  { chord: C_MAJOR, velocity: 0.55, melody: [[79, 0, 1.5], [76, 1.5, 0.5], [74, 2, 1], [72, 3, 1]] },
  { chord: G_MAJOR, velocity: 0.5, melody: [[74, 0, 4]] },
  { chord: A_MINOR, velocity: 0.58, melody: [[76, 0, 1.5], [81, 1.5, 0.5], [83, 2, 1], [84, 3, 1]] },
  { chord: F_MAJOR, velocity: 0.61, melody: [[88, 0, 1.5], [84, 1.5, 0.5], [81, 2, 2]] },
  { chord: D_MINOR, velocity: 0.65, melody: [[77, 0, 1.5], [81, 1.5, 0.5], [86, 2, 1], [84, 3, 1]] },
  { chord: E_MAJOR, velocity: 0.69, melody: [[83, 0, 2], [80, 2, 1], [76, 3, 1]] },
  { chord: F_MAJOR, velocity: 0.73, melody: [[81, 0, 1.5], [79, 1.5, 0.5], [81, 2, 1], [84, 3, 1]] },
  { chord: G_MAJOR, velocity: 0.8, melody: [[83, 0, 1.5], [81, 1.5, 0.5], [83, 2, 1], [86, 3, 1]] },
  { chord: A_MINOR, velocity: 1, melody: [[88, 0, 3], [84, 3, 1]] },
  { chord: F_MAJOR, velocity: 0.88, melody: [[89, 0, 1.5], [88, 1.5, 0.5], [84, 2, 1], [81, 3, 1]] },
  { chord: G_MAJOR, velocity: 0.72, melody: [[86, 0, 2], [83, 2, 1], [79, 3, 1]] },
  { chord: F_MAJOR, velocity: 0.5, melody: [[76, 0, 1.5], [81, 1.5, 0.5], [83, 2, 1], [84, 3, 1]] },
  { chord: G_MAJOR, velocity: 0.46, melody: [[79, 0, 2], [74, 2, 2]] },
  { chord: C_MAJOR, velocity: 0.44, melody: [[84, 0, 4]] },
]

const MIDI_PROGRAMS = {
  piano: 0,
  celesta: 8,
  pizzicato: 45,
  timpani: 47,
  strings: 48,
  horn: 60,
}
const DRUMS = { kick: 36, snare: 38, sideStick: 37, hiHat: 42, crash: 49 }
const SEMITONES_PER_OCTAVE = 12
/** Indexes into a chord, one for each eighth note. */
const ARPEGGIO_NOTE_INDEXES = [0, 1, 2, 3, 4, 3, 2, 3]
const SYNCOPATED_BEATS = [0, 1.5, 3]
const EIGHTH_BEATS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5]
const FILL_BEATS = [2, 2.25, 2.5, 2.75, 3, 3.25, 3.5, 3.75]

function repeatNote(pitch: number, startBeats: number[]): Note[] {
  return startBeats.map((startBeat) => [pitch, startBeat, 0.5])
}

function transposeNotes(notes: Note[], semitones: number): Note[] {
  return notes.map(([pitch, ...times]) => [pitch + semitones, ...times])
}

/** Each note is held to the end of the bar, as with the sustain pedal. */
function createArpeggio({ chord }: Bar): Note[] {
  return ARPEGGIO_NOTE_INDEXES.map((chordIndex, step) => {
    const nextStep = ARPEGGIO_NOTE_INDEXES.indexOf(chordIndex, step + 1)
    const endStep = nextStep === -1 ? ARPEGGIO_NOTE_INDEXES.length : nextStep
    return [chord[chordIndex], step / 2, (endStep - step) / 2]
  })
}

function getSustainedChordNotes({ chord }: Bar): Note[] {
  return chord.map((pitch) => [pitch, 0, BEATS_PER_BAR])
}

// prettier-ignore
export const PARTS: Part[] = [
  { instrument: MIDI_PROGRAMS.piano, gain: 1, barRange: [0, 15], getNotes: ({ melody }) => melody },
  { instrument: MIDI_PROGRAMS.piano, gain: 0.78, barRange: [0, 14], getNotes: createArpeggio },
  { instrument: MIDI_PROGRAMS.piano, gain: 0.85, barRange: [15, 15], getNotes: getSustainedChordNotes },
  { instrument: MIDI_PROGRAMS.pizzicato, gain: 0.9, barRange: [4, 12], getNotes: ({ chord }) => repeatNote(chord[0], SYNCOPATED_BEATS) },
  { instrument: MIDI_PROGRAMS.strings, gain: 0.62, barRange: [6, 12], getNotes: getSustainedChordNotes },
  { instrument: MIDI_PROGRAMS.horn, gain: 0.75, barRange: [10, 12], getNotes: ({ melody }) => transposeNotes(melody, -2 * SEMITONES_PER_OCTAVE) },
  { instrument: MIDI_PROGRAMS.timpani, gain: 0.75, barRange: [9, 9], getNotes: ({ chord }) => repeatNote(chord[0], FILL_BEATS) },
  { instrument: MIDI_PROGRAMS.timpani, gain: 1, barRange: [10, 11], getNotes: ({ chord }) => repeatNote(chord[0], [0]) },
  { instrument: MIDI_PROGRAMS.celesta, gain: 1.1, barRange: [13, 15], getNotes: ({ melody }) => melody },
  { instrument: 'percussion', gain: 0.75, barRange: [4, 11], getNotes: () => repeatNote(DRUMS.hiHat, EIGHTH_BEATS) },
  { instrument: 'percussion', gain: 0.85, barRange: [6, 9], getNotes: () => repeatNote(DRUMS.sideStick, [1, 3]) },
  { instrument: 'percussion', gain: 0.95, barRange: [8, 11], getNotes: () => repeatNote(DRUMS.kick, [0, 1.5, 2]) },
  { instrument: 'percussion', gain: 0.8, barRange: [10, 11], getNotes: () => repeatNote(DRUMS.snare, [1, 3]) },
  { instrument: 'percussion', gain: 1, barRange: [10, 10], getNotes: () => repeatNote(DRUMS.crash, [0]) },
]
