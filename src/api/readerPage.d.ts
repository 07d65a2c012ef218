/** Written by scripts/readerPage.mjs whenever Metro or Vite starts. */
declare module '*/build/readerPage.json' {
  export const html: string;
}
