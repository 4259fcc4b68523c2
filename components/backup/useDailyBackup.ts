import { keptFolders } from '@/device/files/keptFolders'
import { shownName } from '@/domain/names'
import { useAction, type Done } from '@/hooks/useAction'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import {
  declineDailyBackup,
  keepDailyBackupsIn,
  readDailyStatus,
  type DailyProblem,
  type DailyStatus,
} from '@/services/backup/dailyBackup'
import type { Book } from '@/services/book'
import { runDailyBackup, useDailyProblem } from '@/store/dailyBackup'

export interface DailyBackup extends DailyStatus {
  folderName: string | null
  problem: DailyProblem | null
  chooseFolder: () => void
  retry: () => void
  decline: () => void
}

/** Undefined where the system cannot keep a folder, and until the status has been read. */
export function useDailyBackup(): DailyBackup | undefined {
  const t = useTranslate()
  const run = useAction()
  const status = useQuery(readDailyStatus)
  const problem = useDailyProblem()
  const folders = keptFolders
  if (!folders || !status) return undefined
  const { folder } = status

  async function write(book: Book): Promise<Done | null> {
    return (await runDailyBackup(book)) ? { message: t('backup.daily.saved') } : null
  }

  const chooseFolder = async (book: Book): Promise<Done | null> => {
    const picked = await folders.pick()
    if (picked === null) return null
    await book.commit(keepDailyBackupsIn(picked))
    return write(book)
  }

  async function decline(book: Book): Promise<Done> {
    await book.commit(declineDailyBackup())
    return { message: t(folder ? 'backup.daily.turnedOff' : 'backup.daily.declined') }
  }

  return {
    ...status,
    folderName: folder && shownName(folders.nameOf(folder)),
    problem: folder ? problem : null,
    chooseFolder: () => void run(chooseFolder),
    retry: () => void run(write),
    decline: () => void run(decline),
  }
}
