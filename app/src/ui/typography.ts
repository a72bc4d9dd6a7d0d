import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { StyleSheet } from 'react-native';

export const FONTS = { PlusJakartaSans_500Medium, PlusJakartaSans_700Bold, PlusJakartaSans_800ExtraBold };

// Android selects the weight of a custom font by family name, not by fontWeight.
const MEDIUM = 'PlusJakartaSans_500Medium';
const BOLD = 'PlusJakartaSans_700Bold';
const EXTRA_BOLD = 'PlusJakartaSans_800ExtraBold';

/** Layouts are designed for text up to 200%. The accessibility sizes of iOS exceed 350%. */
export const MAX_TEXT_SCALE = 2;

export const TEXT_STYLES = StyleSheet.create({
  figure: { fontFamily: EXTRA_BOLD, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  title: { fontFamily: EXTRA_BOLD, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  heading: { fontFamily: BOLD, fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: BOLD, fontSize: 17, lineHeight: 24 },
  reading: { fontFamily: MEDIUM, fontSize: 17, lineHeight: 27 },
  body: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: BOLD, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: BOLD, fontSize: 13, lineHeight: 18 },
});
