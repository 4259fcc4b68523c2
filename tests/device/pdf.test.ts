import { makePdf, printDocument } from '@/device/documents/pdf'
import { phone } from '@/tests/support/phone'
import { print } from '@/tests/support/phone/libraries'
import { codedError } from '@/tests/support/phone/state'

afterEach(() => {
  jest.useRealTimers()
  jest.restoreAllMocks()
})

test.each(['सीता जुलै.pdf', 'सीता जुलै'])('a PDF asked for as "%s" has that name, not the generated one', async (name) => {
  await makePdf('<p>old</p>', name)

  expect(await makePdf('<p>new</p>', name)).toEqual({ name: 'सीता जुलै.pdf', mimeType: 'application/pdf' })
  expect(phone.cached).toMatchObject([{ name: 'सीता जुलै.pdf', text: '<p>new</p>' }])
})

test('pages are A4, whatever the font size of the phone', async () => {
  const render = jest.spyOn(print, 'printToFileAsync')
  await makePdf('<p/>', 'a.pdf')

  expect(render).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842, textZoom: 100 }))
})

test('two PDFs asked for at once are made in turn', async () => {
  await Promise.all([makePdf('first', 'a.pdf'), makePdf('second', 'b.pdf')])

  expect(phone.pdfs).toEqual(['first', 'second'])
})

test('a render that hangs is given up, and the next one works', async () => {
  jest.useFakeTimers()
  jest.spyOn(print, 'printToFileAsync').mockReturnValueOnce(new Promise(() => {}))
  const hung = makePdf('first', 'a.pdf').catch((error: Error) => error.message)
  const next = makePdf('second', 'b.pdf')

  await jest.runAllTimersAsync()

  expect(await hung).toMatch('not ready in time')
  expect((await next).name).toBe('b.pdf')
})

test('a second tap on Print opens no second dialog', async () => {
  const file = await makePdf('page', 'a.pdf')
  await Promise.all([printDocument(file), printDocument(file)])

  expect(phone.printed).toEqual(['page'])
})

test('closing the print dialog on iOS is not an error, but a failure is', async () => {
  const file = await makePdf('page', 'a.pdf')
  jest.spyOn(print, 'printAsync').mockRejectedValueOnce(codedError('ERR_PRINT_INCOMPLETE'))
  await expect(printDocument(file)).resolves.toBeUndefined()

  phone.fail('print')
  await expect(printDocument(file)).rejects.toThrow('print')
})
