import { askWhichCrop } from '@/components/farms/askWhichCrop'
import { ask, confirm } from '@/components/overlays/ask'
import { newId } from '@/device/crypto'
import { formatMoney, formatMoneyShort, unsigned } from '@/domain/money'
import type { Place } from '@/domain/schema/farms'
import type { Worker } from '@/domain/schema/workers'
import { paidTwice, remark, setStatus, sheetRows, type Sheet } from '@/domain/work/attendanceSheet'
import { billOf } from '@/domain/work/bill'
import type { Lowering } from '@/domain/work/markRecords'
import { lacksWork, mapTasks, markProblem, tasksOf, type Mark } from '@/domain/work/marks'
import type { Translate } from '@/i18n/translator'
import { workerLabel } from '@/i18n/workerLabels'
import type { AskingPlan } from '@/services/commitAsking'
import type { MarkFacts, SheetFacts } from '@/services/work/attendance'
import type { Marking, MarksPlan } from '@/services/work/saveMarks'
import { currentDay } from '@/store/today'

function confirmLowering(t: Translate, lowerings: readonly Lowering[], everyone: readonly Worker[]): Promise<boolean> {
  const sentences = lowerings.map(({ worker, balancePaise }) =>
    t('attendance.lower.leavesAdvance', {
      name: workerLabel(t, worker, everyone),
      advance: formatMoney(unsigned(balancePaise)),
    }),
  )
  return confirm({
    title: t('attendance.lower.title'),
    message: sentences.join('\n'),
    label: t('attendance.lower.goOn'),
  })
}

/** A write of one date's marks, which asks before it turns wages that were paid into an advance. */
export function markingAsked(
  t: Translate,
  { saved, workers }: MarkFacts,
  planFor: (marking: Marking) => MarksPlan,
): AskingPlan<Lowering[]> {
  const marking = { date: saved.date, today: currentDay(), createdAt: new Date().toISOString(), newId }
  return {
    plan: planFor(marking),
    ask: async (agreed) => ((await confirmLowering(t, agreed, workers)) ? planFor({ ...marking, agreed }) : null),
  }
}

/** Where the work that was marked on the app's own guess of a crop belongs. Null when the farmer backs out. */
export async function askAboutGuessedCrop(
  t: Translate,
  { saved, directory, appChoseCrop }: MarkFacts,
  marks: readonly Mark[],
): Promise<((mark: Mark) => Mark) | null> {
  const isGuessed = ({ cropCycleId }: Place): boolean => appChoseCrop && cropCycleId === saved.crew.cropCycleId
  if (!marks.flatMap(tasksOf).some(isGuessed)) return (mark) => mark
  const place = await askWhichCrop(t, directory, saved.crew, saved.date)
  return place && ((mark) => mapTasks(mark, (task) => (isGuessed(task) ? { ...task, ...place } : task)))
}

async function askAboutBoth(t: Translate, { saved, workers }: SheetFacts, sheet: Sheet): Promise<Sheet | null> {
  const rows = paidTwice(saved, sheet)
  if (rows.length === 0) return sheet
  const ids = rows.map(({ worker }) => worker.id)
  const answer = (value: Sheet, label: string): { value: Sheet; label: string; caption: string } => {
    const { wagesPaise } = billOf(saved, sheetRows(saved, value))
    return { value, label, caption: t('attendance.sheet.billAfter', { amount: formatMoneyShort(wagesPaise) }) }
  }
  return ask({
    title: t('attendance.both.title'),
    message: rows.map(({ worker }) => workerLabel(t, worker, workers)).join(', '),
    answers: [
      answer(setStatus(saved, sheet, ids, 'absent'), t('attendance.both.noWage')),
      answer(sheet, t('attendance.both.both')),
    ],
  })
}

/** The sheet as the farmer means it, after any question that it raises. Null when they back out. */
export async function askAboutSheet(t: Translate, facts: SheetFacts, typed: Sheet): Promise<Sheet | null> {
  const { saved } = facts
  // Saving refuses such a sheet, and says why.
  if (sheetRows(saved, typed).some(({ mark }) => markProblem(mark) ?? lacksWork(mark))) return typed
  const sheet = await askAboutBoth(t, facts, typed)
  if (!sheet || 'farmId' in sheet.crew) return sheet
  const placed = await askAboutGuessedCrop(
    t,
    facts,
    sheetRows(saved, sheet).map(({ mark }) => mark),
  )
  return placed && remark(saved, sheet, ({ mark }) => placed(mark))
}
