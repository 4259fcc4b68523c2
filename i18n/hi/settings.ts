import type { settings as english } from '@/i18n/en/settings'

export const settings: typeof english = {
  chooseLanguage: 'अपनी भाषा चुनें',
  general: 'सामान्य',
  onThisPhone: 'आपका हिसाब इसी फ़ोन में रहता है। ऐप अपने आप कुछ नहीं भेजता।',
}
