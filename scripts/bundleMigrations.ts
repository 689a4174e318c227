// Copies the SQL of drizzle-kit's migrations into one JSON file, which Metro,
// Vitest and Node import without a plugin.
import { readFileSync, writeFileSync } from 'node:fs'

import journal from '../src/database/migrations/meta/_journal.json'

const MIGRATIONS_DIRECTORY = 'src/database/migrations'

const migrations = Object.fromEntries(
  journal.entries.map(({ idx, tag }) => [
    `m${String(idx).padStart(4, '0')}`,
    readFileSync(`${MIGRATIONS_DIRECTORY}/${tag}.sql`, 'utf8'),
  ])
)

writeFileSync(
  `${MIGRATIONS_DIRECTORY}/bundle.json`,
  `${JSON.stringify({ journal, migrations }, null, 2)}\n`
)
