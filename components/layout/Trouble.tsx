import { Component, type ReactElement, type ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Button, type Action } from '@/components/controls/Button'
import { EmptyState } from '@/components/layout/EmptyState'
import { sendErrorReport } from '@/components/layout/sendErrorReport'
import { colors, space } from '@/constants/tokens'
import { logError } from '@/device/errors/errorLog'
import { useTranslate } from '@/hooks/useLanguage'

interface TroubleProps {
  title: string
  message: string
  onRetry: () => void
  /** Other ways on. */
  actions?: readonly Action[]
}

/** A whole page that says what went wrong, with Retry. It offers the error report itself, since Settings may be out of reach. */
export function Trouble({ title, message, onRetry, actions }: TroubleProps): ReactElement {
  const t = useTranslate()
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        icon="warning"
        title={title}
        message={message}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
      {actions?.map((action) => (
        <Button key={action.label} look="soft" {...action} />
      ))}
      <Button label={t('settings.errors.send')} look="plain" onPress={sendErrorReport} />
    </ScrollView>
  )
}

interface BoundaryProps {
  actions?: readonly Action[]
  children: ReactNode
}

function BrokenScreen(props: Pick<TroubleProps, 'onRetry' | 'actions'>): ReactElement {
  const t = useTranslate()
  return <Trouble title={t('trouble.screenBroke')} message={t('trouble.recordsSafe')} {...props} />
}

/** Keeps one broken screen from hiding the rest of the app. */
export class ErrorBoundary extends Component<BoundaryProps, { broken: boolean }> {
  override state = { broken: false }

  static getDerivedStateFromError(): { broken: boolean } {
    return { broken: true }
  }

  override componentDidCatch(error: unknown): void {
    void logError('screen', error)
  }

  override render(): ReactNode {
    if (!this.state.broken) return this.props.children
    return <BrokenScreen onRetry={() => this.setState({ broken: false })} actions={this.props.actions} />
  }
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: space.lg, gap: space.md },
})
