import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import { generatePDF, type PDFOptions, type PDFResult } from 'react-native-html-to-pdf';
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

/** On iOS the library never answers when its web view fails. Android gives up after 30 seconds. */
const LONGEST_PRINT_MS = 40_000;

function generateInTime(options: PDFOptions): Promise<PDFResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('The PDF was not printed in time.')),
      LONGEST_PRINT_MS,
    );
    generatePDF(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function print(html: string, fileName: string): Promise<string> {
  // No `shouldPrintBackgrounds`: iOS would set it on the web view from the wrong thread.
  const { filePath } = await generateInTime({
    ...withMargins(html),
    ...A4_POINTS,
    bgColor: '#FFFFFF',
  });
  const path = await shareablePath(fileName);
  await FileSystem.mv(filePath, path);
  return path;
}

const inTurn = createQueue();

export const pdf: PdfMaker = {
  // Android refuses a second conversion, and iOS forgets the first.
  make: (html, fileName) => inTurn(() => print(html, fileName)),
};
