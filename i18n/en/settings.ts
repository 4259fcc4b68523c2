export const settings = {
  chooseLanguage: 'Choose your language',
}
