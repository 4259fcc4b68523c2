import { AppState, Linking, Share } from 'react-native'

import * as mockActivity from './activity'
import * as mockFileSystem from './fileSystem'
import * as mockKeyboard from './keyboard'
import * as mockLibraries from './libraries'
import { failIf, resetState, state } from './state'

// The factories hand out the modules loaded here, so the phone keeps its contents when a test reloads the app.
jest.mock('expo-file-system', () => mockFileSystem)
jest.mock('expo-document-picker', () => mockLibraries.documentPicker)
jest.mock('expo-sharing', () => mockLibraries.sharing)
jest.mock('expo-print', () => mockLibraries.print)
jest.mock('expo-secure-store', () => mockLibraries.secureStore)
jest.mock('expo-screen-capture', () => mockActivity.screenCapture)
jest.mock('react-native-keyboard-controller', () => mockKeyboard)
jest.mock('expo-crypto', () => mockLibraries.crypto)
jest.mock('expo-haptics', () => mockLibraries.haptics)
jest.mock('@react-native-async-storage/async-storage', () => mockLibraries.asyncStorage)
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: mockActivity.dateTimePickerAndroid,
}))

beforeEach(() => {
  resetState()
  jest.spyOn(AppState, 'addEventListener').mockImplementation(mockActivity.addAppStateListener)
  jest.spyOn(Share, 'share').mockImplementation(async ({ message = '' }) => {
    failIf('shareText')
    state.sharedTexts.push(message)
    return { action: 'sharedAction' }
  })
  jest.spyOn(Linking, 'openURL').mockImplementation(async (url) => {
    failIf('call')
    state.opened.push(url)
  })
})
