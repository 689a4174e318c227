const COMBINING_DIACRITICS = /[\u0300-\u036f]/g
const TYPOGRAPHIC_APOSTROPHES = /[\u2018\u2019]/g

/** Folds case, accents and the apostrophes that phone keyboards substitute. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_DIACRITICS, '')
    .replace(TYPOGRAPHIC_APOSTROPHES, "'")
    .toLowerCase()
}
