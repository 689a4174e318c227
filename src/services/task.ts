/** Options of a long call. An aborted call resolves to `cancelled`. */
export interface TaskOptions {
  /** Receives non-decreasing values in [0, 1]. */
  onProgress?: (fraction: number) => void
  signal?: AbortSignal
}

export type Unsubscribe = () => void
