import { eq, inArray } from 'drizzle-orm'

import type { ExportJob } from '@/domain/exportJob'
import type { Database } from '@/services/storage'

import { exportJobs } from '../schema'

export function insertExportJob(database: Database, job: ExportJob): void {
  database.insert(exportJobs).values(job).run()
}

export function updateExportJob(
  database: Database,
  jobId: string,
  changes: Partial<ExportJob>
): void {
  database.update(exportJobs).set(changes).where(eq(exportJobs.id, jobId)).run()
}

export function listExportJobs(database: Database): ExportJob[] {
  return database.select().from(exportJobs).all()
}

export function deleteExportJob(database: Database, jobId: string): void {
  database.delete(exportJobs).where(eq(exportJobs.id, jobId)).run()
}

export function deleteAllExportJobs(database: Database): void {
  database.delete(exportJobs).run()
}

export function failUnfinishedExportJobs(database: Database): void {
  database
    .update(exportJobs)
    .set({ state: 'failed', errorCode: 'interrupted', outputPath: null })
    .where(inArray(exportJobs.state, ['queued', 'rendering']))
    .run()
}
