import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import { generatePDF } from 'react-native-html-to-pdf';
import { createQueue } from '../utils/queue';
import { shareablePath } from './shareablePath';

export interface PdfMaker {
  /**
   * Prints HTML on A4 and returns the path of a file called `fileName`, which includes `.pdf`.
   * The HTML asks for 20 mm margins in an `@page` rule.
   */
  make(html: string, fileName: string): Promise<string>;
}

const A4_POINTS = { width: 595, height: 842 };
const MARGIN_POINTS = 57;

/**
 * Android takes the margins from `@page` alone. Older iOS versions ignore that rule and newer ones
 * read it, so there the rule is reset and the margins come from `padding`.
 */
function withMargins(html: string) {
  return Platform.OS === 'ios'
    ? { html: `${html}<style>@page { margin: auto }</style>`, padding: MARGIN_POINTS }
    : { html };
}

async function print(html: string, fileName: string): Promise<string> {
  const { filePath } = await generatePDF({
    ...withMargins(html),
    ...A4_POINTS,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
  const path = shareablePath(fileName);
  await FileSystem.mv(filePath, path);
  return path;
}

const inTurn = createQueue();

export const pdf: PdfMaker = {
  // Android refuses a second conversion, and iOS forgets the first.
  make: (html, fileName) => inTurn(() => print(html, fileName)),
};
