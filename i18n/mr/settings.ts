import type { settings as english } from '@/i18n/en/settings'

export const settings: typeof english = {
  chooseLanguage: 'तुमची भाषा निवडा',
  general: 'सामान्य',
  onThisPhone: 'तुमचा हिशोब याच फोनमध्ये राहतो. ॲप स्वतःहून काहीही पाठवत नाही.',
}
