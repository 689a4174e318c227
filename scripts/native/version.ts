const VERSION_PATTERN = /^\d+\.\d+\.\d+$/

export const GRADLE_PATH = 'android/app/build.gradle'
export const XCODE_PROJECT_PATH = 'ios/Phonolith.xcodeproj/project.pbxproj'

export interface NativeProjects {
  gradle: string
  xcodeProject: string
}

/** Sets `version` in both projects, and increments their shared build number. */
export function applyVersion(
  { gradle, xcodeProject }: NativeProjects,
  version: string
): NativeProjects {
  if (!VERSION_PATTERN.test(version)) {
    throw new Error(`version must be MAJOR.MINOR.PATCH, got "${version}"`)
  }
  const versionCode = /versionCode (\d+)/.exec(gradle)?.[1]
  if (versionCode === undefined) {
    throw new Error(`${GRADLE_PATH} has no versionCode`)
  }
  const buildNumber = Number(versionCode) + 1
  return {
    gradle: gradle
      .replace(/(?<=versionCode )\d+/, String(buildNumber))
      .replace(/(?<=versionName ")[^"]+/, version),
    xcodeProject: xcodeProject
      .replace(/(?<=CURRENT_PROJECT_VERSION = )[^;]+/g, String(buildNumber))
      .replace(/(?<=MARKETING_VERSION = )[^;]+/g, version),
  }
}
