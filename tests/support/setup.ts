import fc from 'fast-check'
import { TextInput } from 'react-native'
import 'react-native-gesture-handler/jestSetup'

import './phone/install'

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }))

// React Native's stand-in for a text box lacks this method of the real one.
Object.assign(TextInput.prototype, { setSelection: () => undefined })

fc.configureGlobal({ seed: 20250710 })
