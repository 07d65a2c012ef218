/** A piece of a PDF's text. `x` and `y` are where its baseline starts, from the page's top left. */
export type Run = {
  text: string;
  x: number;
  y: number;
  width: number;
  size: number;
  angle: number;
};

/** These three are fractions of the type's size. */
const SAME_LINE = 0.5;
const WORD_GAP = 0.15;
const COLUMN_GAP = 1.5;

/**
 * A PDF holds its text in any order. This puts it as a person reads it, with a tab between columns.
 * Text that is turned, as on a pass to be folded, comes after the upright text.
 */
export function linesOf(runs: Run[]): string {
  const visible = runs.filter(run => run.text.trim() !== '');
  return [0, 1, 2, 3]
    .flatMap(turns => rowsOf(visible.filter(run => quarterTurns(run) === turns).map(upright)))
    .map(rowText)
    .join('\n');
}

function quarterTurns({ angle }: Run): number {
  return (Math.round(angle / (Math.PI / 2)) + 4) % 4;
}

function upright(run: Run): Run {
  const [sin, cos] = [Math.sin(run.angle), Math.cos(run.angle)];
  return { ...run, x: run.x * cos + run.y * sin, y: run.y * cos - run.x * sin, angle: 0 };
}

function rowsOf(runs: Run[]): Run[][] {
  const rows: [Run, ...Run[]][] = [];
  for (const run of runs.sort((a, b) => a.y - b.y)) {
    const row = rows.at(-1);
    if (row && run.y - row[0].y <= SAME_LINE * Math.min(run.size, row[0].size)) row.push(run);
    else rows.push([run]);
  }
  return rows.map(row => row.sort((a, b) => a.x - b.x));
}

function rowText(row: Run[]): string {
  return row.map((run, index) => gapBetween(row[index - 1], run) + run.text).join('');
}

function gapBetween(left: Run | undefined, right: Run): string {
  if (!left) return '';
  const gap = (right.x - left.x - left.width) / Math.min(left.size, right.size);
  if (gap > COLUMN_GAP) return '\t';
  return gap > WORD_GAP ? ' ' : '';
}
