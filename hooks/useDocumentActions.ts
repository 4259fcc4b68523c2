import { makePdf, printDocument, REPEATS_TABLE_HEADERS } from '@/device/documents/pdf'
import { shareText } from '@/device/documents/shareText'
import { useAction, type Done } from '@/hooks/useAction'
import { toastFileFailure, useFileActions, type FileActions } from '@/hooks/useFileActions'
import { useLanguage, useTranslate } from '@/hooks/useLanguage'
import type { Reader } from '@/services/book'
import type { WriteDocument } from '@/services/reports/documents'
import { currentDay } from '@/store/today'

interface DocumentActions extends Omit<FileActions, 'sendTo'> {
  print: () => void
  sendMessage: (read: (db: Reader) => Promise<string>) => void
}

// The rest of the bar is the phone laying out the pages, which tells nothing until it is done.
const WRITING_SHARE = 0.7

/** The ways in which a document goes out: as a PDF, on paper or as a message. */
export function useDocumentActions(write: WriteDocument): DocumentActions {
  const t = useTranslate()
  const language = useLanguage()
  const run = useAction()
  const { sendTo, ...file } = useFileActions({
    shareLabel: t('documents.sharePdf'),
    failure: t('documents.makeFailed'),
    async make(book, showProgress) {
      const onProgress = (done: number): void => showProgress(done * WRITING_SHARE)
      const job = { language, today: currentDay(), repeatsHeaders: REPEATS_TABLE_HEADERS, onProgress }
      const paper = await book.read((db) => write(db, job))
      return paper === 'tooLong' ? toastFileFailure(t('documents.tooLong')) : makePdf(paper.html, paper.fileName)
    },
  })

  return {
    ...file,
    print: () => sendTo(printDocument, t('documents.printFailed')),
    sendMessage: (read) =>
      void run<Done>(async (book) => {
        const outcome = await book
          .read(read)
          .then(shareText)
          .catch((error) => toastFileFailure(t('documents.messageFailed'), error))
        return outcome === 'copied' ? { message: t('documents.copied') } : null
      }),
  }
}
