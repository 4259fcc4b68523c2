import escape from 'lodash/escape'

/** Text that is known to be markup. Only the `html` tag makes it, so what people typed can never pass for it. */
class Markup {
  constructor(readonly text: string) {}
}

export type Html = Markup

/** Null and false stand for a part that is left out. */
export type Content = string | Html | null | false | readonly Content[]

function markupOf(content: Content): string {
  if (content === null || content === false) return ''
  if (typeof content === 'string') return escape(content)
  return content instanceof Markup ? content.text : content.map(markupOf).join('')
}

/** Escapes every value that is not itself made by this tag. */
export function html(pieces: TemplateStringsArray, ...values: readonly Content[]): Html {
  return new Markup(pieces.map((piece, index) => piece + markupOf(values[index] ?? null)).join(''))
}
