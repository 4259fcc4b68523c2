import type { settings as english } from '@/i18n/en/settings'

export const settings: typeof english = {
  chooseLanguage: 'अपनी भाषा चुनें',
}
