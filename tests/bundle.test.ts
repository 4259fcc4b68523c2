import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { transformSync } from '@babel/core'

import { resolveRequest } from '@/metro/guardedImports'
import narrowIndexes from '@/metro/narrowIndexes'
import USED_EXPORTS from '@/metro/usedExports'

const ROOT = path.join(__dirname, '..')
const library = (file: string) => path.join(ROOT, 'node_modules', file)
const read = (file: string) => readFileSync(library(file), 'utf8')
const usedOf = (name: keyof typeof USED_EXPORTS) => USED_EXPORTS[name].trim().split(/\s+/)
const matches = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1]!)

function compile(code: string, filename = path.join(ROOT, 'app/Screen.js')) {
  return transformSync(code, { filename, configFile: false, babelrc: false, plugins: [narrowIndexes] })!.code
}

describe('narrowed index files', () => {
  test('keep the used exports and their own side effects', () => {
    const index = `import './setUp'; export { withTiming, withDecay } from './animation'; export { FadeIn } from './fade'`
    expect(compile(index, library('react-native-reanimated/src/index.ts'))).toBe(
      `import './setUp';\nexport { withTiming } from './animation';`,
    )
  })

  test.each([
    [`import { FadeIn } from 'react-native-reanimated'`, 'FadeIn of react-native-reanimated is not bundled'],
    [`import { FadeIn } from 'react-native-reanimated/src'`, 'FadeIn of react-native-reanimated is not bundled'],
    [`export { SvgXml } from 'react-native-svg'`, 'SvgXml of react-native-svg is not bundled'],
    [`import * as all from 'react-native-svg'`, 'name by name'],
    [`export * from 'react-i18next'`, 'name by name'],
    [`require('gifted-charts-core')`, 'name by name'],
    [`import('@gorhom/bottom-sheet')`, 'name by name'],
  ])('stop the build at %s', (code, message) => {
    expect(() => compile(code)).toThrow(message)
  })

  test('stop the build when a library imports a dropped name from its own index', () => {
    const file = library('react-native-gesture-handler/src/components/Drawer.js')
    expect(() => compile(`import { Swipeable } from '..'`, file)).toThrow('Swipeable')
  })

  test('keep all that gesture-handler reads from the whole of Reanimated', () => {
    const folder = 'react-native-gesture-handler/src/handlers'
    const files = readdirSync(library(folder), { recursive: true, encoding: 'utf8' }).filter((f) => /\.tsx?$/.test(f))
    const names = files.flatMap((file) => matches(read(`${folder}/${file}`), /\bReanimated[?!]?\.(\w+)/g))
    expect(names).toContain('useEvent')
    expect(usedOf('react-native-reanimated')).toEqual(expect.arrayContaining(names))
  })
})

describe('guarded imports', () => {
  // After an upgrade, see in the library's source that each condition in metro/guardedImports.js still holds.
  test.each([
    ['react-native-reanimated', '4.5.1'],
    ['expo-sqlite', '57.0.7'],
    ['lucide-react-native', '1.89.0'],
  ])('were read in the installed version of %s', (name, version) => {
    expect(JSON.parse(read(`${name}/package.json`)).version).toBe(version)
  })

  const COMPONENT = 'react-native-reanimated/src/createAnimatedComponent/AnimatedComponent.tsx'
  const DEV_TOOLS = 'expo-sqlite/build/SQLiteDevToolsClient.js'

  test.each([
    [COMPONENT, '../layoutReanimation/web', 'android', false, 'empty'],
    [COMPONENT, '../layoutReanimation/web', 'web', false, 'sourceFile'],
    [DEV_TOOLS, 'expo/devtools', 'ios', false, 'empty'],
    [DEV_TOOLS, 'expo/devtools', 'ios', true, 'sourceFile'],
    ['another/index.js', 'expo/devtools', 'ios', false, 'sourceFile'],
  ])('from %s, %s on %s (development: %s) is %s', (importer, request, platform, dev, type) => {
    const context = { originModulePath: library(importer), dev, resolveRequest: () => ({ type: 'sourceFile' }) }
    expect(resolveRequest(context, request, platform)).toEqual({ type })
  })
})
