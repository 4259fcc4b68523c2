import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'

import type { DeleteSecret, ReadSecret, WriteSecret } from '@/device/types'

export const readSecret: ReadSecret = (key) => getItemAsync(key)

export const writeSecret: WriteSecret = (key, value) => setItemAsync(key, value)

export const deleteSecret: DeleteSecret = (key) => deleteItemAsync(key)
