import type { DeleteSecret, ReadSecret, WriteSecret } from '@/device/types'

// A browser has no keychain: anyone who can open its developer tools can read these.
const storageKey = (key: string): string => `secret.${key}`

export const readSecret: ReadSecret = async (key) => localStorage.getItem(storageKey(key))

export const writeSecret: WriteSecret = async (key, value) => localStorage.setItem(storageKey(key), value)

export const deleteSecret: DeleteSecret = async (key) => localStorage.removeItem(storageKey(key))
