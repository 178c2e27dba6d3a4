import type { FileQuestion } from '../../../core/statements/api';
import type { Asker } from '../reading/asker';
import { noTable } from '../reading/problems';
import { cleanText } from '../reading/wording';
import { meaningOf, type Role } from './headings';
import { looksLikeRow, type Table } from './table';

const ROWS_SAMPLED = 200;
export const MOST_OPTIONS = 8;

export interface Column {
  index: number;
  heading: string;
  role?: Role;
  rank: number;
  /** Of the first rows, blanks included. */
  cells: string[];
  values: string[];
}

/** Those with the likeliest headings first. */
export function sampleColumns({ headings, body }: Table): Column[] {
  const top = body.slice(0, ROWS_SAMPLED);
  const rows = top.some(looksLikeRow) ? top.filter(looksLikeRow) : top;
  const width = headings.length || Math.max(...rows.map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, index) => {
    const heading = headings[index] ?? '';
    const cells = rows.map((row) => row.cells[index] ?? '');
    return { index, heading, rank: 0, ...meaningOf(heading), cells, values: cells.filter(Boolean) };
  }).sort((one, other) => one.rank - other.rank);
}

export const withRole = (columns: readonly Column[], ...roles: Role[]): Column[] =>
  roles.flatMap((wanted) => columns.filter(({ role }) => role === wanted));

export const mostly = ({ values }: Column, fits: (value: string) => boolean): boolean =>
  2 * values.filter(fits).length > values.length;

const QUESTIONS = {
  dateColumn: 'Which column has the date?',
  textColumn: 'Which column says who it was with?',
  amountColumn: 'Which column has the amount?',
  outColumn: 'Which column is money out?',
};

function optionFor({ index, heading, values }: Column): FileQuestion['options'][number] {
  const hint = values
    .slice(0, 2)
    .map((value) => cleanText(value))
    .join(' · ');
  return { value: String(index + 1), label: cleanText(heading) || `Column ${index + 1}`, hint };
}

/** The index of the one that the member chose or, if they have not, of the `likely` one. With neither, it asks. */
export function chooseColumn(
  asker: Asker,
  name: keyof typeof QUESTIONS,
  choices: readonly Column[],
  likely?: Column,
): number {
  if (!choices.length) throw noTable();
  const options = choices.slice(0, MOST_OPTIONS).map(optionFor);
  const question = {
    name,
    text: QUESTIONS[name],
    detail: 'The file doesn’t say. We’ll remember your answer.',
    options,
  };
  return Number(asker.settle(question, { likely: likely && optionFor(likely).value })) - 1;
}
