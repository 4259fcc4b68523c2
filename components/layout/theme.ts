import { createTheme } from '@rneui/themed/dist/config/ThemeProvider'

import { colors, radii, shadows, sizes, space, tones } from '@/constants/tokens'

export const theme = createTheme({
  lightColors: { primary: tones.green.ink, error: tones.red.ink, black: colors.text, grey3: colors.secondary },
  components: {
    Button: {
      radius: radii.button,
      buttonStyle: { minHeight: sizes.touch, paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.sm },
    },
    Card: {
      containerStyle: {
        margin: 0,
        padding: space.lg,
        borderRadius: radii.card,
        borderColor: colors.border,
        boxShadow: shadows.card,
        elevation: 0,
        shadowOpacity: 0,
      },
      wrapperStyle: { gap: space.lg },
    },
    Input: {
      renderErrorMessage: false,
      containerStyle: { paddingHorizontal: 0 },
      inputContainerStyle: {
        borderWidth: sizes.hairline,
        borderColor: colors.outline,
        borderRadius: radii.field,
        backgroundColor: colors.field,
      },
      leftIconContainerStyle: { height: 'auto', marginVertical: 0, paddingLeft: space.md, paddingRight: 0 },
      inputStyle: { minHeight: sizes.touch, minWidth: 0, paddingHorizontal: space.md, borderRadius: radii.field },
    },
  },
})
