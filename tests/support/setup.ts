import fc from 'fast-check'
import 'react-native-gesture-handler/jestSetup'

import './phone/install'

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }))

fc.configureGlobal({ seed: 20250710 })
