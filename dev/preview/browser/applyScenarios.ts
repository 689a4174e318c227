import type { Services } from '@/services/Services'

import { createFakeControls, type FakeControls } from '../../fakes/controls'
import { createPortableFakes } from '../../fakes/portableFakes'
import { seedLibrary } from '../../fakes/seedLibrary'
import { type Scenario, SCENARIOS } from '../scenarios'

const AUDIO_CLOCK_INTERVAL_MS = 100

declare global {
  /** Changes a scenario's state from the console or a browser test. */
  var fakeControls: FakeControls
}

function getScenario(name: string): Scenario {
  if (name in SCENARIOS) return SCENARIOS[name]
  throw new Error(
    `Unknown scenario "${name}"; expected one of ${Object.keys(SCENARIOS).join(', ')}`
  )
}

/** Seeds the library, and returns `services` with the scenarios' fakes. */
export async function applyScenarios(
  services: Services,
  names: string[]
): Promise<Services> {
  if (names.length === 0) return services
  const scenarios = names.map(getScenario)
  await seedLibrary(
    services,
    scenarios.flatMap(({ sounds = [] }) => sounds)
  )

  const controls = createFakeControls(
    Object.assign({}, ...scenarios.map(({ settings }) => settings))
  )
  globalThis.fakeControls = controls
  setInterval(
    () => controls.audioClock.emit(AUDIO_CLOCK_INTERVAL_MS),
    AUDIO_CLOCK_INTERVAL_MS
  )

  const fileSystem = {
    ...services.fileSystem,
    getFreeByteCount: async () => controls.freeByteCount,
  }
  const fakes = createPortableFakes(controls, fileSystem)
  const fakeNames = scenarios.flatMap((scenario) => scenario.fakes ?? [])
  let scenarioServices: Services = {
    ...services,
    fileSystem,
    ...Object.fromEntries(fakeNames.map((name) => [name, fakes[name]])),
  }
  for (const { prepareServices } of scenarios) {
    if (prepareServices)
      scenarioServices = await prepareServices(scenarioServices)
  }
  return scenarioServices
}
