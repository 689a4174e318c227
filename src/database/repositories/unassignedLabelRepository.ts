import { eq } from 'drizzle-orm'

import type { Database } from '@/services/storage'

import { labeledVoiceSchema, type LabeledVoice } from '../domainSchemas'
import { unassignedLabels } from '../schema'

export function listUnassignedLabels(
  database: Database,
  soundId: string
): LabeledVoice[] {
  const row = database
    .select()
    .from(unassignedLabels)
    .where(eq(unassignedLabels.soundId, soundId))
    .get()
  return labeledVoiceSchema.array().catch([]).parse(row?.labels)
}

export function replaceUnassignedLabels(
  database: Database,
  soundId: string,
  labels: LabeledVoice[]
): void {
  database
    .insert(unassignedLabels)
    .values({ soundId, labels })
    .onConflictDoUpdate({ target: unassignedLabels.soundId, set: { labels } })
    .run()
}
