import { Platform } from 'react-native'

import { makePdf } from '@/device/documents/pdf'
import { clearExportFiles, saveToFolder, shareFile, writeExportFile } from '@/device/files/exportFiles'
import { pickFile } from '@/device/files/pickFile'
import { phone } from '@/tests/support/phone'

const JSON_TYPE = 'application/json'

const exportOf = (name: string, ...pieces: string[]) =>
  writeExportFile(name, JSON_TYPE, async (append) => pieces.forEach((piece) => append(piece)))

afterEach(() => {
  jest.restoreAllMocks()
  expect(phone.openHandles).toBe(0)
})

describe('writing', () => {
  test('joins the pieces, and replaces an earlier export of the same name', async () => {
    await exportOf('book.json', 'an older and much longer export')
    const file = await exportOf('book.json', '{"name":', '"सीता"}')

    expect(file).toEqual({ name: 'book.json', mimeType: JSON_TYPE })
    expect(phone.cached).toMatchObject([{ name: 'book.json', text: '{"name":"सीता"}' }])
  })

  test('leaves no file when the text stops coming', async () => {
    const writing = writeExportFile('book.json', JSON_TYPE, async (append) => {
      append('{')
      throw new Error('query failed')
    })

    await expect(writing).rejects.toThrow('query failed')
    expect(phone.cached).toEqual([])
  })

  test('leaves no file when the disk is full', async () => {
    phone.fail('writeCache')

    await expect(exportOf('book.json', '{}')).rejects.toThrow('writeCache')
    expect(phone.cached).toEqual([])
  })

  test('a slash in the name is not a folder', async () => {
    expect((await exportOf('Ramu s/o Hari.json', '{}')).name).toBe('Ramu s-o Hari.json')
  })
})

describe('sharing', () => {
  test('hands over the file with its type, and keeps it for the receiver', async () => {
    expect(await shareFile(await exportOf('खाते 1.json', '{}'), 'Send')).toBe('opened')
    expect(phone.shared).toEqual([{ name: 'खाते 1.json', mimeType: JSON_TYPE, dialogTitle: 'Send', text: '{}' }])
    expect(phone.cached).toHaveLength(1)
  })

  test('a second tap opens no second sheet, and is not a failure', async () => {
    const file = await exportOf('book.json', '{}')

    expect(await Promise.all([shareFile(file, 'Send'), shareFile(file, 'Send')])).toEqual(['opened', 'opened'])
    expect(phone.shared).toHaveLength(1)
  })

  test('a failure counts as unavailable, and the next try works', async () => {
    const file = await exportOf('book.json', '{}')
    phone.fail('share')
    expect(await shareFile(file, 'Send')).toBe('unavailable')

    phone.mend('share')
    expect(await shareFile(file, 'Send')).toBe('opened')
    expect(phone.shared).toHaveLength(1)
  })

  test('a file that has left the cache is neither shared nor saved', async () => {
    const file = await exportOf('book.json', '{}')
    await clearExportFiles()

    expect(await shareFile(file, 'Send')).toBe('unavailable')
    await expect(saveToFolder(file)).rejects.toThrow('no longer')
    expect([...phone.shared, ...phone.saved]).toEqual([])
  })
})

describe.each(['android', 'ios'] as const)('saving to a folder on %s', (os) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os)
    phone.willPickFolder(os)
  })

  test('copies a large file whole, without reading it at once', async () => {
    const text = 'मजुरी 400\n'.repeat(500_000)

    expect(await saveToFolder(await exportOf('book.json', text))).toBe('saved')
    expect(phone.saved.map((file) => file.text === text)).toEqual([true])
    expect(phone.fileReads).not.toBe(1)
  })

  test('keeps an earlier file of the same name', async () => {
    await saveToFolder(await exportOf('book.json', 'morning'))
    await saveToFolder(await exportOf('book.json', 'evening'))

    expect(phone.saved).toMatchObject([
      { name: 'book.json', text: 'morning' },
      { name: 'book (1).json', text: 'evening' },
    ])
  })

  test('closing the picker is not an error', async () => {
    phone.willPickFolder(null)

    expect(await saveToFolder(await exportOf('book.json', '{}'))).toBe('cancelled')
    expect(phone.saved).toEqual([])
  })

  test('a second tap saves no second copy', async () => {
    const file = await exportOf('book.json', '{}')

    expect(await Promise.all([saveToFolder(file), saveToFolder(file)])).toEqual(['saved', 'cancelled'])
    expect(phone.saved).toHaveLength(1)
  })

  test.each(['pickFolder', 'writeFolder', 'shortWrite'] as const)(
    '%s failing leaves only what was there',
    async (fault) => {
      await saveToFolder(await exportOf('book.json', 'morning'))
      phone.fail(fault)

      await expect(saveToFolder(await exportOf('book.json', 'evening'))).rejects.toThrow()
      expect(phone.saved).toMatchObject([{ name: 'book.json', text: 'morning' }])
    },
  )
})

test('clearing removes exports and forgotten copies, and keeps what was saved', async () => {
  await saveToFolder(await exportOf('book.json', '{}'))
  await makePdf('<p>Sita</p>', 'Sita.pdf')
  phone.willPick('{}')
  await pickFile()
  expect(phone.cached).toHaveLength(3)

  await clearExportFiles()

  expect(phone.cached).toEqual([])
  expect(phone.saved).toHaveLength(1)
})
