import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/fakeServices'
import { createNodeServices } from '../../dev/node/nodeServices'
import { createPreviewServices } from './previewServices'
import { createTemporaryDirectory } from './temporaryDirectory'

export type Implementation = [
  name: string,
  createServices: () => Promise<FakeServices>,
]

/** For `describe.each`: the services that can read a file outside their library. */
export const LOCAL_IMPLEMENTATIONS: Implementation[] = [
  ['fake', () => createFakeServices()],
  ['Node', async () => createNodeServices(await createTemporaryDirectory())],
]

export const SERVICE_IMPLEMENTATIONS: Implementation[] = [
  ...LOCAL_IMPLEMENTATIONS,
  ['preview', createPreviewServices],
]
