import * as outlets from '@/device/files/exportFiles'
import { deliverFile } from '@/services/deliverFile'
import { phone } from '@/tests/support/phone'

async function deliver() {
  const file = await outlets.writeExportFile('note.txt', 'text/plain', async (append) => append('two words'))
  return deliverFile(outlets, file, 'Share')
}

test('a file goes to the share sheet and nowhere else', async () => {
  expect(await deliver()).toBe('opened')
  expect([phone.shared.length, phone.saved.length]).toEqual([1, 0])
})

describe('when sharing fails', () => {
  beforeEach(() => phone.fail('share'))

  test('it is saved to a folder', async () => {
    expect(await deliver()).toBe('saved')
    expect(phone.saved).toMatchObject([{ name: 'note.txt', text: 'two words' }])
  })

  test('closing the folder picker is not a save', async () => {
    phone.willPickFolder(null)
    expect(await deliver()).toBe('cancelled')
  })

  test('a copy that is cut short is a failure and leaves nothing', async () => {
    phone.fail('shortWrite')
    await expect(deliver()).rejects.toThrow()
    expect(phone.saved).toEqual([])
  })
})
