import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto'

/** A version 7 UUID. These rise with time, so a day's attendance lands on one page of its index and not on hundreds. */
export function newId(): string {
  const time = Date.now().toString(16).padStart(12, '0')
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`
}

/** The digest of the text's UTF-8 bytes, in lower-case hexadecimal. */
export function sha256(text: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text)
}
