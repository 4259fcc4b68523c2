import memoize from 'lodash/memoize'
import { useCallback, useMemo, useState } from 'react'

import { newId } from '@/device/crypto'
import type { Day } from '@/domain/days'
import type { Worker } from '@/domain/schema/workers'
import { parseSheetDate } from '@/domain/work/markForm'
import type { Owed } from '@/domain/workers/payDay'
import {
  changeLines,
  currentLines,
  isOutdated,
  offeredLine,
  readLine,
  type LineChange,
  type PayLine,
  type ReadLine,
} from '@/domain/workers/payLines'
import { useForm, type Form } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQueryOnce } from '@/hooks/useQuery'
import type { Translate } from '@/i18n/translator'
import { workerLabel } from '@/i18n/workerLabels'
import { readPayDay, type PayDay } from '@/services/workers/payDay'

interface Values {
  date: Day
  lines: readonly PayLine[]
}

/** A worker's line, beside what they are owed. */
export interface PayDayLine {
  owed: Owed
  read: ReadLine
}

export const isWrong = ({ read }: PayDayLine): boolean => read.line.ticked && read.problem !== undefined

interface PayDayForm {
  form: Form<Values, { date: Day }>
  /** For the form's date, or for the one before it while that is being read. */
  payDay: PayDay
  lines: readonly PayDayLine[]
  outdated: boolean
  change: (change: LineChange, workerIds: readonly string[]) => void
}

function complaintAbout(t: Translate, lines: readonly PayDayLine[], everyone: readonly Worker[]): string | null {
  const wrong = lines.find(isWrong)
  if (!wrong?.read.problem) return lines.some(({ read }) => read.line.ticked) ? null : t('workers.payDay.nobodyTicked')
  return t('form.problemAt', {
    field: workerLabel(t, wrong.owed.worker, everyone),
    problem: t(`problems.${wrong.read.problem}`),
  })
}

/** Pay day's form. Its lines follow its date, and `first` is the pay day that it opens on. */
export function usePayDay(first: PayDay, onStopped: () => void): PayDayForm {
  const t = useTranslate()
  const [paymentIdOf] = useState(() => memoize((_workerId: string) => newId()))
  const [payDay, setPayDay] = useState(first)
  const offer = useMemo(
    () => ({
      accounts: payDay.accounts,
      offered: payDay.owed.map((owed) => offeredLine(owed, paymentIdOf(owed.worker.id))),
    }),
    [payDay, paymentIdOf],
  )
  const linesOf = (filled: readonly PayLine[]): PayDayLine[] =>
    currentLines(offer.offered, filled).map((line, index) => ({
      owed: payDay.owed[index] as Owed,
      read: readLine(line),
    }))

  const form = useForm<Values, { date: Day }>({
    initial: () => ({ date: first.date, lines: offer.offered }),
    labels: { date: t('common.date') },
    parse: (typed, source) => {
      const complaint = complaintAbout(t, linesOf(typed.lines), payDay.everyone)
      return complaint ? { ok: false, problems: {}, complaint } : parseSheetDate(typed, source)
    },
    // Each line is held against the balance of the moment, so no other write ends this draft.
    draft: () => ({ belongsTo: null, names: [] }),
    onStopped,
  })
  const { values, set } = form
  const dated = useQueryOnce(readPayDay, values.date, first.date)
  if (dated && dated.date !== payDay.date) setPayDay(dated)

  const change: PayDayForm['change'] = useCallback(
    (part, workerIds) => set((old) => ({ lines: changeLines(offer, old.lines, part, workerIds) })),
    [offer, set],
  )
  return { form, payDay, lines: linesOf(values.lines), outdated: isOutdated(offer, values.lines), change }
}
