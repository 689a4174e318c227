import { registerRootComponent } from 'expo'

import { App } from '@/App'
import { createAppInstance } from '@/features/launch/appInstance'
import { createDeviceServices } from '@/services/device/createDeviceServices'

const app = createAppInstance(createDeviceServices())

registerRootComponent(() => <App app={app} />)
