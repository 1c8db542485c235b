import { Platform, StyleSheet } from 'react-native';

// One file per face, named the same on Android, iOS and the web.
export const font = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  italic: 'Inter-Italic',
  boldItalic: 'Inter-BoldItalic',
  code: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

const face = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const type = StyleSheet.create({
  hero: face(font.bold, 26, 32),
  largeTitle: face(font.bold, 22, 28),
  title: face(font.bold, 17, 22),
  button: face(font.bold, 16, 20),
  field: face(font.regular, 16, 20),
  reading: face(font.regular, 16, 24),
  name: face(font.semibold, 15, 20),
  label: face(font.medium, 15, 20),
  message: face(font.regular, 15, 20),
  body: face(font.regular, 14, 20),
  section: face(font.semibold, 13, 18),
  preview: face(font.regular, 13, 18),
  caption: face(font.regular, 12, 16),
  captionStrong: face(font.semibold, 12, 16),
  time: face(font.regular, 11, 14),
});

/** Large text stops here for what must share a line with something that matters more. */
export const MINOR_TEXT_MAX_SCALE = 1.25;

export const radius = {
  medium: 12,
  field: 14,
  large: 16,
  bubble: 18,
  sheet: 20,
  pill: 24,
  full: 999,
};

export const gutter = {
  signIn: 24,
  list: 20,
  settings: 16,
  chat: 12,
  composer: 10,
};

export const opacity = { pressed: 0.7, busy: 0.65, disabled: 0.4 };

export const motion = { inMs: 200, outMs: 160 };

export const MIN_TOUCH_SIZE = 44;

/** A row whose parts drop to the next line when large text leaves no room. */
export const wrappingRow = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
} as const;

/** Takes the spare width of such a row, or a line of its own. */
export const roomy = { flexGrow: 1, flexShrink: 1 } as const;

export const listRow = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  paddingHorizontal: gutter.list,
} as const;

export const centred = {
  alignItems: 'center',
  justifyContent: 'center',
} as const;
