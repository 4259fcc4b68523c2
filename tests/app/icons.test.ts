import { ICONS } from '@/components/icons/icons'
import { outlineOf } from '@/components/icons/outlineOf'

test.each(Object.entries(ICONS))('%s is one path of plain numbers', (_, outline) => {
  expect(outline()).toMatch(/^M[\d\s.,\-mlhvcsqtaz]+$/i)
  expect(outline()).not.toContain('NaN')
})

test('a box, a circle, a line and a relative path each start from their own point', () => {
  const outline = outlineOf({
    node: [
      ['rect', { x: '2', y: '3', width: '20', height: '6', rx: '1' }],
      ['circle', { cx: '12', cy: '10', r: '3' }],
      ['line', { x1: '1', y1: '2', x2: '3', y2: '4' }],
      ['path', { d: 'm5 5 2 2' }],
    ],
  })
  expect(outline.split('M').slice(1)).toEqual([
    '3 3h18a1 1 0 0 1 1 1v4a1 1 0 0 1 -1 1h-18a1 1 0 0 1 -1 -1v-4a1 1 0 0 1 1 -1z',
    '9 10a3 3 0 0 1 6 0a3 3 0 0 1 -6 0z',
    '1 2L3 4',
    '0 0m5 5 2 2',
  ])
})
