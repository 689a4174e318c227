import { type Browser, chromium } from 'playwright-core'
import which from 'which'

const CHROMIUM_EXECUTABLE_NAMES = [
  process.env.CHROMIUM_PATH,
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
]

/** WebGL without a GPU. */
const SOFTWARE_WEBGL_ARGUMENTS = [
  '--use-angle=swiftshader',
  '--enable-unsafe-swiftshader',
  '--ignore-gpu-blocklist',
]

/** Launches the installed Chromium, headless and with WebGL. */
export async function launchChromium(
  extraArguments: string[] = []
): Promise<Browser> {
  const executablePath = CHROMIUM_EXECUTABLE_NAMES.map(
    (name) => name && which.sync(name, { nothrow: true })
  ).find(Boolean)
  if (!executablePath) {
    throw new Error(
      'Chromium is required and is not on the PATH or at CHROMIUM_PATH.'
    )
  }
  return chromium.launch({
    executablePath,
    args: [...SOFTWARE_WEBGL_ARGUMENTS, ...extraArguments],
  })
}
