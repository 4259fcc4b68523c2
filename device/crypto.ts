import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto'

export function newId(): string {
  return randomUUID()
}

/** The digest of the text's UTF-8 bytes, in lower-case hexadecimal. */
export function sha256(text: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text)
}
