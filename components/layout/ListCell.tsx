import type { FunctionComponent } from 'react'
import type { CellRendererProps } from 'react-native'

/** A phone tells a list whenever a row moves, so the list's own cell serves. The browser's twin has to ask. */
export const ListCell: FunctionComponent<CellRendererProps<unknown>> | undefined = undefined
