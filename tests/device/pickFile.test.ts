import { pickFile } from '@/device/files/pickFile'
import { phone } from '@/tests/support/phone'

test('closing the picker gives null', async () => {
  expect(await pickFile()).toBeNull()
})

test('the size is known without reading, though the picker gives none', async () => {
  phone.willPick('सीता', 'DOC-20250710-WA0003')

  expect((await pickFile())?.size).toBe(12)
  expect(phone.fileReads).toBe(0)
})

test('any stretch of the file is read, and no handle stays open', async () => {
  phone.willPick('0123456789', 'DOC-20250710-WA0003')
  const file = await pickFile()

  expect(file.name).toBe('DOC-20250710-WA0003')
  expect(Buffer.from(await file.readBytes(7, 5)).toString()).toBe('789')
  expect(phone.openHandles).toBe(0)
})

test('discarding removes the copy, and may be repeated', async () => {
  phone.willPick('{}')
  const file = await pickFile()
  expect(phone.cached).toHaveLength(1)

  file?.discard()
  file?.discard()

  expect(phone.cached).toEqual([])
})

test('a second tap leaves the first picker alone', async () => {
  phone.willPick('{}')

  expect(await Promise.all([pickFile(), pickFile()])).toMatchObject([{ size: 2 }, null])
})

test('a failure is not mistaken for closing the picker', async () => {
  phone.fail('pickFile')

  await expect(pickFile()).rejects.toThrow('pickFile')
})
