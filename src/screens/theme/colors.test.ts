import { dark, light, type ColorName } from './colors';

type Grounds = Partial<Record<ColorName, ColorName[]>>;

const PAGES: ColorName[] = ['background', 'card'];
const NOTICES: ColorName[] = [
  'goodGround',
  'warningGround',
  'infoGround',
  'dangerGround',
  'mutedGround',
];

const TEXT_ON: Grounds = {
  text: [...PAGES, ...NOTICES],
  muted: [...PAGES, ...NOTICES],
  info: [...PAGES, ...NOTICES],
  good: [...PAGES, 'goodGround'],
  warning: [...PAGES, 'warningGround'],
  danger: [...PAGES, 'dangerGround'],
  onPrimary: ['primary'],
  onAccent: ['accent'],
  onHero: ['hero'],
  onHeroMuted: ['hero'],
  accent: ['hero'],
};

const BORDERS_ON: Grounds = { outline: PAGES, primary: PAGES };

function pairsIn(grounds: Grounds) {
  return Object.entries(grounds).flatMap(([ink, names]) => names.map(ground => [ink, ground]));
}

/** Relative luminance, as WCAG 2 defines it. */
function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5].map(start => {
    const share = parseInt(hex.slice(start, start + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string): number {
  const both = [luminance(one), luminance(other)];
  return (Math.max(...both) + 0.05) / (Math.min(...both) + 0.05);
}

describe.each([
  ['light', light],
  ['dark', dark],
])('in %s mode', (_mode, colors) => {
  const pairsBelow = (least: number, grounds: Grounds) =>
    pairsIn(grounds).filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < least);

  test('all text has a contrast of 4.5 or more with its ground', () => {
    expect(pairsBelow(4.5, TEXT_ON)).toEqual([]);
  });

  test('the border of a field or a chosen answer has a contrast of 3 or more', () => {
    expect(pairsBelow(3, BORDERS_ON)).toEqual([]);
  });
});
