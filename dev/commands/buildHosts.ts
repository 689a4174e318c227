/** Runs before the tests, so that no test's timeout includes a C++ build. */
import { buildModuleExecutable } from '../node/cmakeBuild'
import { exitIfPrerequisiteIsMissing } from './prerequisites'

exitIfPrerequisiteIsMissing()
await buildModuleExecutable('analysis')
await buildModuleExecutable('media')
