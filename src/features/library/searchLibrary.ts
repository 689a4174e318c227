import { findSoundIdsByTranscript } from '@/database/repositories/analysisRepository'
import { normalizeSearchText } from '@/database/searchText'
import type { Database } from '@/services/storage'

import type { LibraryItem } from './libraryStore'

/** Keeps the items whose title or transcript contains every word of `query`. */
export function searchLibrary(
  database: Database,
  items: LibraryItem[],
  query: string
): LibraryItem[] {
  const terms = normalizeSearchText(query).match(/\S+/g) ?? []
  let matches = items
  for (const term of terms) {
    if (matches.length === 0) break
    const transcriptMatchIds = new Set(findSoundIdsByTranscript(database, term))
    matches = matches.filter(
      (item) =>
        transcriptMatchIds.has(item.id) ||
        normalizeSearchText(item.title).includes(term)
    )
  }
  return matches
}
