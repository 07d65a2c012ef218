export interface PdfMaker {
  /**
   * Prints HTML on A4 and returns the path of a file called `fileName`, which includes `.pdf`.
   * The HTML asks for 20 mm margins in an `@page` rule.
   */
  make(html: string, fileName: string): Promise<string>;
}
