import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/controls/Button'
import { confirmDiscard, draftTitle, useDraftCaption } from '@/components/forms/draftWords'
import { EmptyState } from '@/components/layout/EmptyState'
import { Notice } from '@/components/layout/Notice'
import { Screen, type ScreenProps } from '@/components/layout/Screen'
import { confirm } from '@/components/overlays/ask'
import { Txt } from '@/components/text/Txt'
import { space } from '@/constants/tokens'
import type { FormState } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { refusalMessage } from '@/i18n/refusalMessage'
import type { Translate } from '@/i18n/translator'
import { findUnusable } from '@/services/book'

function confirmLeaving(t: Translate): Promise<boolean> {
  return confirm({
    title: t('form.leaveTitle'),
    message: t('form.leaveMessage'),
    label: t('form.leave'),
    cancelLabel: t('form.stay'),
    danger: true,
  })
}

type FilledForm = FormState & { values: object }

function FoundDraft({ form }: { form: FilledForm }): ReactElement {
  const t = useTranslate()
  const { params } = useRoute()
  const caption = useDraftCaption(params, form.values)
  const unusable = useQuery(findUnusable, form.draftNames) ?? []
  const changed = [...new Set(unusable.map((reason) => refusalMessage(t, reason)))]

  async function startAfresh(): Promise<void> {
    if (await confirmDiscard(t, params)) form.startAfresh()
  }

  return (
    <Notice
      testID="form-draft"
      title={draftTitle(t, params)}
      message={[caption, ...(changed.length > 0 ? changed : [t('form.draftMessage')])].filter(Boolean).join('\n')}
      actions={[{ label: t('form.startAfresh'), onPress: startAfresh }]}
    />
  )
}

/** Says that the form holds an earlier draft. `FormScreen` shows it, unless the form scrolls by itself. */
export function DraftNotice({ form }: { form: FilledForm }): ReactElement | null {
  return form.fromDraft ? <FoundDraft form={form} /> : null
}

interface FormScreenProps extends Omit<ScreenProps, 'footer' | 'tab' | 'add'> {
  form: FilledForm
  onSave: () => void
  saveLabel?: string
  /** Pinned above Save: a running total, say. */
  summary?: ReactNode
  /** Pinned on Save's own line while both fit, which leaves more of a list in view. */
  besideSave?: ReactNode
}

/** A screen with Save pinned above the keyboard. It says what stops a save, and asks before unsaved typing is left. */
export function FormScreen(props: FormScreenProps): ReactElement {
  const { form, onSave, saveLabel, summary, besideSave, children, ...screen } = props
  const t = useTranslate()
  const navigation = useNavigation()

  usePreventRemove(form.dirty, async ({ data }) => {
    if (!form.isFinished()) {
      if (!(await confirmLeaving(t))) return
      form.abandon()
    }
    navigation.dispatch(data.action)
  })

  const footer = (
    <>
      {summary}
      {form.complaint ? (
        <Txt variant="label" ink="red" role="alert" testID="complaint">
          {form.complaint}
        </Txt>
      ) : null}
      <View style={styles.line}>
        {besideSave}
        <View style={styles.save}>
          <Button label={saveLabel ?? t('common.save')} icon="check" testID="save" onPress={onSave} />
        </View>
      </View>
    </>
  )
  return (
    <Screen {...screen} footer={footer}>
      {screen.scroll !== false && <DraftNotice form={form} />}
      {children}
    </Screen>
  )
}

/** Stands in for a screen whose record is still loading (`undefined`) or is no longer there (`null`). */
export function PendingScreen({ record, ...screen }: ScreenProps & { record: null | undefined }): ReactElement {
  const t = useTranslate()
  return <Screen {...screen}>{record === null && <EmptyState icon="info" title={t('common.gone')} />}</Screen>
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: space.xs },
  save: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
})
