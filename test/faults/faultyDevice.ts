import { drizzle } from 'drizzle-orm/sql-js'
import initSqlJs from 'sql.js'

import type { ExampleName } from '@/features/launch/exampleFormat'
import type { FileSystem } from '@/services/storage'

import { createFakeControls } from '../../dev/fakes/controls'
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/fakeServices'
import { createFakeFileSystem } from '../../dev/fakes/fileSystem'
import { createExampleAssets } from '../support/testApp'

/**
 * `error` fails one step. `full_disk` fails every later step that needs space.
 * `kill` fails every later step, including a rollback and any cleanup.
 */
export const FAULTS = ['error', 'full_disk', 'kill'] as const
export type Fault = (typeof FAULTS)[number]

const SPACE_CONSUMING_STEP = /^(writeFile$|insert|update|delete)/i
const SOUND_DURATION_MS = 1_500

/** Files and a database that outlive the processes started on them. */
export interface FaultyDevice {
  /** Kills the previous process. Sounds that it imports last 1.5 s. */
  startProcess(): Promise<FakeServices>
  /** Injects `fault` at the zero-based `stepIndex`, counted from this call. */
  scheduleFault(fault: Fault, stepIndex: number): void
  /** Cancels a scheduled fault and frees the disk. */
  clearFault(): void
  /** The file operation or SQL at which the fault struck, or null. */
  getFaultedStep(): string | null
  close(): void
}

export async function createFaultyDevice(
  exampleNames: ExampleName[]
): Promise<FaultyDevice> {
  const connection = new (await initSqlJs()).Database()
  const disk = createFakeFileSystem(createFakeControls())
  let scheduled: { fault: Fault; remainingStepCount: number } | null = null
  let faultedStep: string | null = null
  let isDiskFull = false
  let liveProcessId = 0

  function checkStep(processId: number, step: string): void {
    if (processId !== liveProcessId) throw new Error(`Killed before ${step}`)
    if (scheduled !== null && scheduled.remainingStepCount-- === 0) {
      faultedStep = step
      if (scheduled.fault === 'kill') liveProcessId++
      if (scheduled.fault === 'full_disk') isDiskFull = true
      else throw new Error(`Injected ${scheduled.fault} at ${step}`)
    }
    if (isDiskFull && SPACE_CONSUMING_STEP.test(step))
      throw new Error(`ENOSPC at ${step}`)
  }

  function createFileSystem(processId: number): FileSystem {
    const operations: FileSystem = {
      ...disk,
      getFreeByteCount: async () => (isDiskFull ? 0 : disk.getFreeByteCount()),
    }
    return new Proxy(operations, {
      get(target, name: keyof FileSystem) {
        const member = target[name]
        if (typeof member !== 'function') return member
        return async (...parameters: [string, Uint8Array]) => {
          const wasLive = processId === liveProcessId
          try {
            checkStep(processId, name)
          } catch (error) {
            // An interrupted write leaves half of its bytes.
            const [path, bytes] = parameters
            if (wasLive && name === 'writeFile')
              await disk.writeFile(path, bytes.subarray(0, bytes.length >> 1))
            throw error
          }
          return Reflect.apply(member, target, parameters)
        }
      },
    })
  }

  return {
    async startProcess() {
      const processId = ++liveProcessId
      // Discards a transaction that the previous process left open, as SQLite does.
      connection.run('SAVEPOINT restart; ROLLBACK')
      const fileSystem = createFileSystem(processId)
      const services = await createFakeServices({
        fileSystem,
        database: drizzle(connection, {
          logger: { logQuery: (query) => checkStep(processId, query.trim()) },
        }),
        bundledAssets: createExampleAssets(fileSystem, exampleNames),
      })
      services.controls.media.durationMs = SOUND_DURATION_MS
      return services
    },
    scheduleFault: (fault, stepIndex) =>
      void (scheduled = { fault, remainingStepCount: stepIndex }),
    clearFault() {
      scheduled = null
      isDiskFull = false
    },
    getFaultedStep: () => faultedStep,
    close: () => connection.close(),
  }
}
