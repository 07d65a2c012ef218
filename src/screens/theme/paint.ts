import { dark, light, useIsDark } from './colors';
import { stylesFrom } from './stylesFrom';

function paintFrom(colors: typeof light) {
  return {
    ink: stylesFrom(colors, color => ({ color })),
    ground: stylesFrom(colors, backgroundColor => ({ backgroundColor })),
    edge: stylesFrom(colors, borderColor => ({ borderColor })),
  };
}

const lightPaint = paintFrom(light);
const darkPaint = paintFrom(dark);

/** The theme's colours as styles: `paint.ground.card`, `paint.ink.muted`, `paint.edge.line`. */
export function usePaint() {
  return useIsDark() ? darkPaint : lightPaint;
}
