import AsyncStorage from '@react-native-async-storage/async-storage'

// Kept outside the database, so that a message about a database that will not open is in the farmer's language.
const KEY = 'language'

/** Null until a language has been chosen, which is how a first run is known. */
export function readLanguageChoice(): Promise<string | null> {
  return AsyncStorage.getItem(KEY)
}

export function writeLanguageChoice(code: string): Promise<void> {
  return AsyncStorage.setItem(KEY, code)
}

export function clearLanguageChoice(): Promise<void> {
  return AsyncStorage.removeItem(KEY)
}
