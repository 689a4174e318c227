function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/))
}

/** Words that usually begin a clause. */
export const CONJUNCTIONS = createWordSet(`
  and but or so because although though while when where which who whom whose
  that if unless until as than then
`)

export const DETERMINERS = createWordSet(`
  a an the my your his our their its this these those some any every each no
`)

export const PREPOSITIONS = createWordSet(`
  of to in on at by for from with without into onto upon about over under
  between among through after before against like
`)

export const SUBJECT_PRONOUNS = createWordSet(`
  i he she we they i'm i'd i'll i've it's that's there's you're we're they're
`)

export const AUXILIARY_VERBS = createWordSet(`
  am is are was were be been being have has had do does did will would shall
  should can could may might must
`)

/** Proper nouns and adjectives that have no common lower-case homograph. */
export const PROPER_WORDS = createWordSet(`
  i monday tuesday wednesday thursday friday saturday sunday january february
  april june july august september october november december christmas english
  french german spanish italian russian chinese japanese indian british american
  african asian european england france germany spain italy russia japan india
  britain america africa asia europe australia canada london paris
`)

/** Common given names that have no common lower-case homograph. */
export const GIVEN_NAMES = createWordSet(`
  adam alex alexander alice amanda amy andrew angela ann anna anne anthony
  barbara ben benjamin betty brian catherine charles charlie charlotte chris
  christopher daniel david edward elizabeth emily emma eric george hannah harry
  helen henry jacob james jane jason jennifer jessica jim joe john jonathan
  joseph joshua julia karen kate kevin laura linda lisa lucy margaret maria mary
  matthew michael michelle mike nancy nicholas oliver olivia patricia patrick
  paul peter rachel rebecca richard robert ryan sam samuel sarah sophie stephen
  steve steven susan thomas tom william
`)

/** Titles that a name follows. */
export const HONORIFICS = createWordSet('mister missus mr mrs')

const STOP_WORDS = new Set([
  ...CONJUNCTIONS,
  ...DETERMINERS,
  ...PREPOSITIONS,
  ...SUBJECT_PRONOUNS,
  ...AUXILIARY_VERBS,
  ...createWordSet(`
    you it me him her us them not there here what how why all up out off very
    just too also now well yes yeah okay oh um uh get got
  `),
])

/** Negations whose stem is not the word without "n't". */
const IRREGULAR_NEGATIONS = new Map([
  ["can't", 'can not'],
  ["won't", 'will not'],
  ["shan't", 'shall not'],
  ["ain't", 'is not'],
])

/** Returns the lower-case ASCII words of `text`, with contractions reduced. */
export function splitIntoTokens(text: string): string[] {
  const expandedText = text
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(
      /\b([a-z]+)n't\b/g,
      (negation, stem) => IRREGULAR_NEGATIONS.get(negation) ?? `${stem} not`
    )
    .replace(/'(s|m|d|ll|re|ve)\b/g, '')
  return expandedText.match(/[a-z]+/g) ?? []
}

/** True for function words and fillers, in any case and with punctuation. */
export function isStopWord(word: string): boolean {
  const tokens = splitIntoTokens(word)
  return tokens.length > 0 && tokens.every((token) => STOP_WORDS.has(token))
}
