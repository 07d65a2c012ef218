export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };

export const radius = { control: 12, card: 16, pill: 999 };

export const TOUCH_TARGET = 48;
export const BUTTON_HEIGHT = 52;

export const fonts = {
  regular: 'IBMPlexSans-Regular',
  semiBold: 'IBMPlexSans-SemiBold',
  bold: 'IBMPlexSans-Bold',
};

export const typeScale = {
  display: { fontFamily: fonts.bold, fontSize: 48, lineHeight: 58 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  code: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  smallStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
};

/** Body text doubles with the phone's setting. Headings stop here, where a word still fits a line. */
const LARGEST_SCALED_SIZE = 36;

export function largestScale({ fontSize }: { fontSize: number }): number {
  return Math.max(1, LARGEST_SCALED_SIZE / fontSize);
}
