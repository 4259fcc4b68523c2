import { execFileSync } from 'node:child_process'
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { AndroidConfig } from 'expo/config-plugins'

import { dependencies } from '@/package.json'

const ROOT = path.join(__dirname, '..')
const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest

let project: string

// A copy, because prebuild rewrites package.json and leaves native folders behind.
beforeAll(() => {
  project = mkdtempSync(path.join(tmpdir(), 'khet-bahi-prebuild-'))
  for (const entry of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(ROOT, entry), path.join(project, entry), { recursive: true })
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction')
  execFileSync(process.execPath, [path.join(ROOT, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    stdio: 'pipe',
  })
})

afterAll(() => rmSync(project, { recursive: true, force: true }))

const appManifest = (sourceSet: string) => path.join(project, 'android/app/src', sourceSet, 'AndroidManifest.xml')

/** What a build asks for, by the manifest merger's rule: the highest manifest that names a permission decides. */
async function permissionsOf(buildType: string) {
  const libraries = Object.keys(dependencies).map((name) =>
    path.join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
  )
  const granted = new Set<string>()
  const removed = new Set<string>()
  for (const file of [...libraries, appManifest('main'), appManifest(buildType)].filter(existsSync)) {
    const { manifest } = await readAndroidManifestAsync(file)
    for (const { $ } of manifest['uses-permission'] ?? []) {
      const name = $['android:name'].replace('android.permission.', '')
      const marker: string | undefined = $['tools:node']
      if (marker === 'remove') {
        granted.delete(name)
        removed.add(name)
      } else if (marker === 'replace' || !removed.has(name)) granted.add(name)
    }
  }
  return { granted: [...granted], removed: [...removed] }
}

test('a release build has no network, storage or media permission', async () => {
  const { granted, removed } = await permissionsOf('release')

  // Android grants this one unasked. From Android 14, expo-screen-capture fails at launch without it.
  expect(granted).toEqual(['DETECT_SCREEN_CAPTURE'])
  // Libraries that only Gradle fetches cannot bring these back either.
  expect(removed).toEqual(
    expect.arrayContaining(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW']),
  )
  expect(removed).toContain('READ_MEDIA_IMAGES')
})

test.each(['debug', 'debugOptimized'])('a %s build can reach the bundler', async (buildType) => {
  expect((await permissionsOf(buildType)).granted).toContain('INTERNET')
  expect(readFileSync(appManifest(buildType), 'utf8')).toContain('android:usesCleartextTraffic="true"')
})

test('Android copies the records neither to the cloud nor to another phone', async () => {
  const application = getMainApplicationOrThrow(await readAndroidManifestAsync(appManifest('main')))

  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    // From Android 12 the line above no longer stops a transfer between phones; these rules leave the database out.
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  })
})

test('iOS neither shows the database in Files nor asks for any access', () => {
  const info = readFileSync(path.join(project, 'ios/KhetBahi/Info.plist'), 'utf8')

  expect(info).toContain('Khet Bahi')
  expect(info).not.toMatch(/UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace|UsageDescription/)
})

test("Android's theme breaks lines as React Native measures them", () => {
  const styles = readFileSync(path.join(project, 'android/app/src/main/res/values/styles.xml'), 'utf8')

  expect(styles).toContain('<item name="android:textViewStyle">@style/WholeLabel</item>')
  expect(styles).toMatch(/<style name="WholeLabel".*\s+<item name="android:useBoundsForWidth".*>false</)
})

test('both phones stay light in dark mode', () => {
  const styles = readFileSync(path.join(project, 'android/app/src/main/res/values/styles.xml'), 'utf8')
  const [theme] = styles.match(/<style name="AppTheme".*?<\/style>/s)

  expect(theme).toContain('parent="Theme.AppCompat.Light.NoActionBar"')
  expect(theme).toContain('<item name="android:forceDarkAllowed" tools:targetApi="29">false</item>')
  expect(styles).toContain('xmlns:tools=')
  expect(readFileSync(path.join(project, 'ios/KhetBahi/Info.plist'), 'utf8')).toMatch(
    /UIUserInterfaceStyle<\/key>\s*<string>Light</,
  )
})
