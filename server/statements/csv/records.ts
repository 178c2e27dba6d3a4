// Cuts a file into records of cells.
import { setImmediate as nextTurn } from 'node:timers/promises';
import Papa from 'papaparse';
import { STATEMENT_LIMITS } from '../../../core/statements/limits';
import { isAmount } from '../reading/amounts';
import { DATE_IN_TEXT, isDate } from '../reading/dates';
import { cutShort, tooManyRows, unreadableLine } from '../reading/problems';
import { meaningOf } from './headings';

export interface CsvRecord {
  line: number;
  cells: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const WINDOW = 128 * 1024;
const SAMPLE_LENGTH = 16 * 1024;
const MOST_CELLS = 200;
/** Room for titles, headings and totals. */
export const OTHER_RECORDS = 200;
const INVISIBLE = /[\u200b\u200e\u200f\u2060\ufeff]/g;
/** How spreadsheets are told to keep a cell as text, and quotes that a space hid from the parser. */
const WRAPPED = /^=?"(.*)"$|^'(?=[-+=@\d])(.*)$/s;
const STARTS_A_ROW = new RegExp(`\\n"?(?:${DATE_IN_TEXT.source})"?[,;\\t|]`, 'i');

function unwrapped(cell: string): string {
  const text = cell.trim();
  const first = text[0];
  return first === '=' || first === '"' || first === "'" ? text.replace(WRAPPED, '$1$2').trim() : text;
}

/** The one that parts the most headings, dates and amounts. The parser's own guess is thrown by titles and totals. */
export function delimiterOf(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), { delimiter, newline: '\n', preview: 60 });
    const records = data.filter((cells) => cells.length > 1).map((cells) => cells.slice(0, MOST_CELLS).map(unwrapped));
    const headings = records.filter((cells) => cells.filter(meaningOf).length > 1);
    return headings.length + records.filter((cells) => cells.some(isDate) && cells.some(isAmount)).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Every record that is not blank. It reads a window at a time, so that others' requests get through. */
export async function readRecords(file: string, delimiter: string): Promise<CsvRecord[]> {
  const text = file.replace(INVISIBLE, '');
  const records: CsvRecord[] = [];
  let line = 1;
  const keep = (cells: string[], at: number): void => {
    const tidy = cells.map(unwrapped);
    if (tidy.findLastIndex(Boolean) >= MOST_CELLS) throw unreadableLine(at, 'it has too many columns');
    if (tidy.some(Boolean))
      records.push({ line: at, cells: tidy.length > MOST_CELLS ? tidy.slice(0, MOST_CELLS) : tidy });
  };

  for (let start = 0; start < text.length;) {
    await nextTurn();
    const window = text.slice(start, start + WINDOW);
    const isLast = start + WINDOW >= text.length;
    let taken = 0;
    Papa.parse<string[]>(window, {
      delimiter,
      newline: '\n',
      step({ data, errors, meta: { cursor } }) {
        // The window's last record may go on in the next.
        if (cursor >= window.length && !isLast) return;
        const raw = window.slice(taken, cursor);
        const spansLines = raw.indexOf('\n') < raw.length - 1 && raw.includes('\n');
        if (errors.length || (spansLines && STARTS_A_ROW.test(raw))) {
          const lines = raw.split('\n');
          const endsFile = (index: number): boolean => cursor >= window.length && !lines.slice(index + 1).some(Boolean);
          lines.forEach((each, index) => keep(mended(each, delimiter, line + index, endsFile(index)), line + index));
        } else keep(data, line);
        line += spansLines ? raw.split('\n').length - 1 : 1;
        taken = cursor;
      },
    });
    if (!taken) throw unreadableLine(line, 'it is far too long, or opens a quote that never closes');
    if (records.length > STATEMENT_LIMITS.rowsPerFile + OTHER_RECORDS) throw tooManyRows();
    start = isLast ? text.length : start + taken;
  }
  return records;
}

/** Reads one line whose bank left the quotes inside a cell unescaped. */
function mended(raw: string, delimiter: string, line: number, endsFile: boolean): string[] {
  const isEdge = (character?: string): boolean => character === undefined || character === delimiter;
  const escaped = raw.trimEnd().replace(/"/g, (quote, at: number, whole: string) => {
    return isEdge(whole[at - 1]) || isEdge(whole[at + 1]) ? quote : '”';
  });
  const { data, errors } = Papa.parse<string[]>(escaped, { delimiter, newline: '\n' });
  if (errors.length) throw endsFile ? cutShort(line) : unreadableLine(line, 'it opens a quote that never closes');
  return (data[0] ?? []).map((cell) => cell.replaceAll('”', '"'));
}
