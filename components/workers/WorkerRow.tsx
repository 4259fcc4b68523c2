import { memo, type ReactElement } from 'react'

import { Avatar } from '@/components/icons/Avatar'
import { Row, type RowProps } from '@/components/layout/Row'
import { Balance } from '@/components/text/Money'
import type { Day } from '@/domain/days'
import type { Worker } from '@/domain/schema/workers'
import type { WorkerAccount } from '@/domain/workers/account'
import { hasLeft } from '@/domain/workers/roster'
import { useTranslate } from '@/hooks/useLanguage'
import { joined } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'
import { workerCaption } from '@/i18n/workerLabels'
import { useToday } from '@/store/today'

/** How a worker looks in any list: avatar, pay, and the balance in words and colour. */
export function workerRowParts(
  t: Translate,
  { worker, balancePaise }: Pick<WorkerAccount, 'worker' | 'balancePaise'>,
  everyone: readonly Worker[],
  today: Day,
): Pick<RowProps, 'caption' | 'leading' | 'trailing'> {
  const left = hasLeft(worker, today)
  return {
    caption: joined(left && t('workers.left'), workerCaption(t, worker, everyone, today)),
    leading: <Avatar name={worker.name} faded={left} />,
    trailing: <Balance balance={balancePaise} />,
  }
}

interface WorkerRowProps extends Pick<WorkerAccount, 'worker' | 'balancePaise'> {
  /** All workers, to tell namesakes apart. */
  everyone: readonly Worker[]
  onOpen: (workerId: string) => void
}

export const WorkerRow = memo(function WorkerRow({ everyone, onOpen, ...account }: WorkerRowProps): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const { id, name } = account.worker
  return (
    <Row
      {...workerRowParts(t, account, everyone, today)}
      dense
      title={name}
      testID={`worker-${id}`}
      onPress={() => onOpen(id)}
    />
  )
})
