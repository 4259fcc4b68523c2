import type { LucideIconData } from 'lucide-react-native'

type Measures = Record<string, number | undefined>

function roundedBox({ x = 0, y = 0, width = 0, height = 0, rx = 0 }: Measures): string {
  const corner = (across: number, down: number): string => `a${rx} ${rx} 0 0 1 ${across * rx} ${down * rx}`
  const [wide, tall] = [width - 2 * rx, height - 2 * rx]
  return `M${x + rx} ${y}h${wide}${corner(1, 1)}v${tall}${corner(-1, 1)}h${-wide}${corner(-1, -1)}v${-tall}${corner(1, -1)}z`
}

const SHAPES: Record<string, (measures: Measures) => string> = {
  rect: roundedBox,
  circle: ({ cx = 0, cy, r = 0 }) => `M${cx - r} ${cy}a${r} ${r} 0 0 1 ${2 * r} 0a${r} ${r} 0 0 1 ${-2 * r} 0z`,
  line: ({ x1, y1, x2, y2 }) => `M${x1} ${y1}L${x2} ${y2}`,
}

/** A Lucide icon as one SVG path. Lucide's own components make a native view of every stroke. */
export function outlineOf({ name, node }: LucideIconData): string {
  const strokes = node.map(([shape, attributes]) => {
    // A path may open with a move that is relative to the origin.
    if (shape === 'path') return `M0 0${attributes.d}`
    const draw = SHAPES[shape]
    if (!draw) throw new Error(`The icon ${name} has a ${shape}`)
    return draw(Object.fromEntries(Object.entries(attributes).map(([key, value]) => [key, Number(value)])))
  })
  return strokes.join('')
}
