import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/fakeServices'
import { createNodeServices } from '../../dev/node/nodeServices'
import { createTemporaryDirectory } from './temporaryDirectory'

/** For `describe.each`: every set of services that a contract applies to. */
export const SERVICE_IMPLEMENTATIONS: [string, () => Promise<FakeServices>][] =
  [
    ['fake', () => createFakeServices()],
    ['Node', async () => createNodeServices(await createTemporaryDirectory())],
  ]
