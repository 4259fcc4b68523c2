import { Platform } from 'react-native'

import { callNumber } from '@/device/call'
import { newId, sha256 } from '@/device/crypto'
import { shareText } from '@/device/documents/shareText'
import { successFeedback, tapFeedback } from '@/device/haptics'
import { clearLanguageChoice, readLanguageChoice, writeLanguageChoice } from '@/device/languageChoice'
import { deleteSecret, readSecret, writeSecret } from '@/device/lock/secrets'
import { phone } from '@/tests/support/phone'

afterEach(() => jest.restoreAllMocks())

test('a secret is kept until it is deleted', async () => {
  await writeSecret('pin', 'digest')
  expect(await readSecret('pin')).toBe('digest')

  await deleteSecret('pin')
  expect(await readSecret('pin')).toBeNull()
})

test('a keychain that fails does not look empty', async () => {
  phone.fail('readSecret')

  await expect(readSecret('pin')).rejects.toThrow('readSecret')
})

test('there is no language until one is chosen, nor after it is cleared', async () => {
  expect(await readLanguageChoice()).toBeNull()
  await writeLanguageChoice('mr')
  expect(await readLanguageChoice()).toBe('mr')

  await clearLanguageChoice()
  expect(await readLanguageChoice()).toBeNull()
})

test('ids differ, and the digest is SHA-256 in hexadecimal', async () => {
  expect(newId()).not.toBe(newId())
  expect(await sha256('abc')).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad')
})

test('a message goes to the share sheet once for two taps', async () => {
  expect(await Promise.all([shareText('बाकी ₹400'), shareText('बाकी ₹400')])).toEqual(['opened', 'opened'])
  expect(phone.sharedTexts).toEqual(['बाकी ₹400'])
})

test('the dialler gets only the number, and may be missing', async () => {
  expect(await callNumber('+91 98765-43210')).toBe('opened')
  expect(phone.opened).toEqual(['tel:+919876543210'])

  phone.fail('call')
  expect(await callNumber('9876543210')).toBe('unavailable')
})

test.each([
  ['android', 34, ['virtual-key', 'confirm']],
  ['android', 26, ['virtual-key', 'long-press']],
  ['ios', 18, ['selection', 'success']],
] as const)('haptics on %s %d use effects that it has without a permission', (os, version, effects) => {
  jest.replaceProperty(Platform, 'OS', os)
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)

  tapFeedback()
  successFeedback()

  expect(phone.haptics).toEqual(effects)
})

test('haptics that fail are silent', () => {
  phone.fail('haptics')

  expect(tapFeedback).not.toThrow()
  expect(successFeedback).not.toThrow()
})
