import { createFakeServices } from '../../../dev/fakes/fakeServices'
import type { Implementation } from '../serviceImplementations'
import { createAndroidServices } from './androidServices'

export const ANDROID_IMPLEMENTATION: Implementation = [
  'Android adapter',
  async () => {
    const services = await createAndroidServices()
    // On a phone, `launchApp` creates it.
    await services.fileSystem.createDirectory(services.fileSystem.libraryDirectory)
    return services
  },
]

/** For `describe.each`: a service that has no Node stand-in. */
export const SYSTEM_IMPLEMENTATIONS: Implementation[] = [
  ['fake', () => createFakeServices()],
  ANDROID_IMPLEMENTATION,
]
