import type { LucideProps } from 'lucide-react-native'
import type { ComponentType } from 'react'
import Svg, { Path } from 'react-native-svg'

// Lucide has no farm animals, so these are drawn in its manner: a grid of 24, a stroke of 2, round ends.

function outline(...strokes: string[]): ComponentType<LucideProps> {
  const path = strokes.join('')
  return function AnimalIcon({ color, size, ...rest }) {
    return (
      <Svg {...rest} width={size} height={size} viewBox="0 0 24 24">
        <Path d={path} fill="none" stroke={color} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" />
      </Svg>
    )
  }
}

export const Cow = outline(
  'M7 15V9a3 3 0 0 1 3-3h4a3 3 0 0 1 3 3v6',
  'M9.5 14.5h5a3.75 3.75 0 0 1 0 7.5h-5a3.75 3.75 0 0 1 0-7.5Z',
  'M8.5 6.3C7 5.5 6.5 4 7 2M15.5 6.3C17 5.5 17.5 4 17 2',
  'M7 9C5.5 8 3.5 8 1.5 8.5c.5 3 3 4 5.5 3.5M17 9c1.5-1 3.5-1 5.5-.5-.5 3-3 4-5.5 3.5',
  'M10 10.5h.01M14 10.5h.01M10 18.25h.01M14 18.25h.01',
)

export const Buffalo = outline(
  'M7 11C3.5 11 1.5 9 1.5 6.5 1.5 4.5 3 3 5 2.5 3.5 6 6 7 9 6.5q3-1 6 0c3 .5 5.5-.5 4-4 2 .5 3.5 2 3.5 4C22.5 9 20.5 11 17 11',
  'M7 11l1.5 8a3.5 3 0 0 0 7 0l1.5-8',
  'M7.4 13.5 4 15M16.6 13.5 20 15',
  'M10.2 12h.01M13.8 12h.01M8.5 18q3.5-2 7 0',
)

export const Hen = outline(
  'M13 9a3.5 3.5 0 0 1 7 0v2a7.5 7.5 0 0 1-7.5 7.5h-1.5C6 18.5 3 14 3 6c3 0 3.5 5 7 5 2 0 3-.5 3-2Z',
  'M14.5 5.7V3.5M17.5 5.3 18.3 3M20 8.5l2.5 1L20 10.5',
  'M16.5 9h.01M10 18.5V22M14 18.5V22',
)

export const Goat = outline(
  'M8 7.5q4-2 8 0l-.8 8.5a3.25 3.25 0 0 1-6.4 0Z',
  'M10 6.5C9.5 3 7.5 1.5 5 2.5M14 6.5C14.5 3 16.5 1.5 19 2.5',
  'M8 8C5 8 3 10 2 13c3 0 5-1 6.2-3M16 8c3 0 5 2 6 5-3 0-5-1-6.2-3',
  'M10.6 11h.01M13.4 11h.01M10.7 19 12 22.5l1.3-3.5',
)

export const Sheep = outline(
  'M15 7.5a3 3 0 0 0-5-1 3 3 0 0 0-5 1.7 3.2 3.2 0 0 0-.5 6.3A3 3 0 0 0 9.5 16.5a3.2 3.2 0 0 0 4.5 0 3 3 0 0 0 4-4',
  'M15 7.5c3.5-2.5 7 1 7 3.5 0 2-4.5 2.5-6 0l-.3-1.5L13 10.5',
  'M7.5 17.5V21M15.5 17.5V21',
)

export const Pig = outline(
  'M9.5 5.5q2.5-.7 5 0C16 3.5 18.5 3 21 3c.3 2.5 0 4.5-1.2 6.2a8.8 8.2 0 1 1-15.6 0C3 7.5 2.7 5.5 3 3c2.5 0 5 .5 6.5 2.5Z',
  'M10.5 12.5h3a2.75 2.75 0 0 1 0 5.5h-3a2.75 2.75 0 0 1 0-5.5Z',
  'M8.5 9.7h.01M15.5 9.7h.01M10.7 15.25h.01M13.3 15.25h.01',
)
