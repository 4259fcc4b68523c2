import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AccentContext } from '@/components/ui/accent'
import { Button } from '@/components/ui/Button'
import { Dialog } from '@/components/ui/Dialog'
import { Columns } from '@/components/ui/Layout'

interface EntryDialogProps {
  title: string
  message?: string
  /** "OK" unless given. */
  doneLabel?: string
  onDone: () => void
  onDismiss: () => void
  children: ReactNode
}

/** A dialog with something to fill in, in the workers' colour. */
export function EntryDialog({ doneLabel, onDone, children, ...dialog }: EntryDialogProps): ReactElement {
  const { t } = useTranslation()
  return (
    <AccentContext value="teal">
      <Dialog {...dialog}>
        {children}
        <Columns>
          <View style={styles.cancel}>
            <Button label={t('common.cancel')} look="plain" onPress={dialog.onDismiss} />
          </View>
          <Button label={doneLabel ?? t('common.ok')} onPress={onDone} />
        </Columns>
      </Dialog>
    </AccentContext>
  )
}

const styles = StyleSheet.create({ cancel: { flexGrow: 1, justifyContent: 'center' } })
