import { html, type Html } from '@/documents/html'
import type { Context } from '@/documents/page'
import type { NamedPeriod } from '@/domain/periods'
import { dayLabel, periodLabel, rangeLabel } from '@/i18n/dates'
import type { Figure } from '@/i18n/figures'
import { joined } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'

/** Kharif 2025 · 1 Jun – 10 Jul 2025 */
export function periodWithDates(t: Translate, period: NamedPeriod): string {
  const hasName = period.kind !== 'custom' && period.kind !== 'all'
  return joined(periodLabel(t, period), hasName && rangeLabel(t, period))
}

interface Letterhead {
  /** What sort of document this is. */
  kind: string
  title: string
  about?: string
  period: NamedPeriod
  /** In place of the period's name and dates. */
  periodText?: string
}

export function letterhead({ t, today }: Context, { kind, title, about, period, periodText }: Letterhead): Html {
  return html`<header>
    <div class="across">
      <p class="kind">${kind}</p>
      <p class="soft">${joined(t('common.appName'), t('documents.madeOn', { day: dayLabel(t, today) }))}</p>
    </div>
    <h1 class="typed">${title}</h1>
    ${about ? html`<p class="typed">${about}</p>` : null}
    <p><b>${periodText ?? periodWithDates(t, period)}</b></p>
  </header>`
}

/** A row of boxed figures, of which the last is the result. */
export function figures(all: readonly Figure[]): Html {
  return html`<div class="figures">
    ${all.map(({ label, value }) => html`<p class="figure">${label} <b>${value}</b></p>`)}
  </div>`
}

export function sideBySide(parts: readonly (Html | false)[]): Html {
  return html`<div class="across halves">${parts.map((part) => part && html`<div>${part}</div>`)}</div>`
}

export function noEntries(t: Translate): Html {
  return html`<p class="empty">${t('common.noEntries')}</p>`
}
