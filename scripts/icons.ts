/** Draws every app icon and launch picture from the SVG files in assets/icon. */
import { readFileSync } from 'node:fs';
import { launchChromium } from './chromium';

const NAVY = '#12203B';
const IOS = 'ios/LandedLate/Images.xcassets';
const ANDROID = 'android/app/src/main/res';

const IOS_ICON_PIXELS = [40, 58, 60, 80, 87, 120, 180, 1024];
const IOS_SCALES = [2, 3];
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_MARK_POINTS = 128;

const mark = readFileSync('assets/icon/mark.svg', 'utf8');
const square = { svg: mark, style: `background: ${NAVY}` };
const rounded = { svg: mark, style: `background: ${NAVY}; border-radius: 22%` };
const round = { svg: mark, style: `background: ${NAVY}; border-radius: 50%` };
// A launcher shows the middle two thirds of an adaptive icon.
const adaptive = { svg: mark, style: 'scale: calc(2 / 3)' };
const monochrome = { svg: mark, style: `${adaptive.style}; filter: brightness(0)` };
const notification = { svg: readFileSync('assets/icon/notification.svg', 'utf8'), style: '' };

const pictures = [
  ...IOS_ICON_PIXELS.map(pixels => ({
    ...square,
    pixels,
    path: `${IOS}/AppIcon.appiconset/icon-${pixels}.png`,
  })),
  ...IOS_SCALES.map(scale => ({
    ...rounded,
    pixels: LAUNCH_MARK_POINTS * scale,
    path: `${IOS}/LaunchMark.imageset/launch-mark@${scale}x.png`,
  })),
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) => {
    const mipmap = `${ANDROID}/mipmap-${density}`;
    const drawable = `${ANDROID}/drawable-${density}`;
    return [
      { ...rounded, pixels: 48 * scale, path: `${mipmap}/ic_launcher.png` },
      { ...round, pixels: 48 * scale, path: `${mipmap}/ic_launcher_round.png` },
      { ...adaptive, pixels: 108 * scale, path: `${mipmap}/ic_launcher_foreground.png` },
      { ...monochrome, pixels: 108 * scale, path: `${mipmap}/ic_launcher_monochrome.png` },
      { ...notification, pixels: 24 * scale, path: `${drawable}/ic_notification.png` },
      { ...round, pixels: LAUNCH_MARK_POINTS * scale, path: `${drawable}/launch_mark.png` },
    ];
  }),
];

async function main() {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const { svg, style, pixels, path } of pictures) {
      await page.setViewportSize({ width: pixels, height: pixels });
      await page.setContent(`<div style="position: fixed; inset: 0; ${style}">${svg}</div>`);
      await page.screenshot({ path, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
  console.log(`Drew ${pictures.length} pictures.`);
}

main();
