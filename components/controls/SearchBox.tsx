import type { ReactElement } from 'react'

import { TextBox } from '@/components/controls/TextBox'
import { Icon } from '@/components/icons/Icon'
import { MAX_NAME_LENGTH } from '@/constants/limits'
import { colors } from '@/constants/tokens'
import { useTranslate } from '@/hooks/useLanguage'

interface SearchBoxProps {
  value: string
  onChange: (text: string) => void
  autoFocus?: boolean
}

export function SearchBox({ value, onChange, autoFocus }: SearchBoxProps): ReactElement {
  const t = useTranslate()
  return (
    <TextBox
      aria-label={t('common.search')}
      placeholder={t('common.search')}
      before={<Icon name="search" color={colors.secondary} />}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_NAME_LENGTH}
      autoFocus={autoFocus}
      autoCorrect={false}
      enterKeyHint="search"
    />
  )
}
