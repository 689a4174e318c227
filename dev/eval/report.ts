/** One row of a topic's table, keyed by column heading. */
export type ReportRow = Record<string, string | number>

export function formatPercent(fraction: number): string {
  return `${(100 * fraction).toFixed(1)}%`
}
