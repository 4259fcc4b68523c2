import { memo, type FunctionComponent, type ReactElement } from 'react'

import { useStableCallback } from '@/hooks/useStableCallback'

/** A control that is not redrawn for a new `onPress` alone, so a key typed in a form leaves its chips and buttons be. */
export function withSteadyPress<Props extends { onPress: () => void }>(
  control: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const Control = memo(control) as FunctionComponent<Props>
  return function SteadyPress(props: Props): ReactElement {
    return <Control {...props} onPress={useStableCallback(props.onPress)} />
  }
}
