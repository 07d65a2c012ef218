/** White, because a transparent picture would turn black as a JPEG and hide its barcode. */
export function blankSheet(width: number, height: number): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(width);
  canvas.height = Math.ceil(height);
  const sheet = canvas.getContext('2d', { willReadFrequently: true });
  if (!sheet) throw new Error('There is no memory left for a canvas.');

  sheet.fillStyle = 'white';
  sheet.fillRect(0, 0, canvas.width, canvas.height);
  sheet.imageSmoothingQuality = 'high';
  return sheet;
}

/** iOS frees a canvas late, and refuses new ones in the meantime. */
export function release(canvas: HTMLCanvasElement): void {
  canvas.width = 0;
  canvas.height = 0;
}
