import { render, screen } from '@testing-library/react-native'

import { Icon } from '@/components/icons/Icon'
import { ICONS } from '@/components/icons/icons'

test.each(Object.keys(ICONS))('%s is drawn in its size and colour, and hidden from screen readers', (name) => {
  render(<Icon name={name} color="teal" size={26} />)
  expect(screen.root.props).toMatchObject({ width: 26, height: 26, 'aria-hidden': true })
  expect(screen.UNSAFE_queryAllByProps({ stroke: 'teal' })).not.toEqual([])
})
