import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { STATEMENT_LIMITS } from '../../../core/statements/limits';
import { openCsv } from '../csv/openCsv';
import { openOfx } from '../ofx/openOfx';
import { occursOver } from './counting';
import { noRows, tooManyRows, wrongKind } from './problems';
import type { OpenFile } from './statement';

/** Told by how a file starts, since its name can be anything. */
const OTHER_KINDS: [RegExp, string][] = [
  [/^\s*%PDF/, 'This is a PDF, which we can’t read.'],
  [/^PK\x03\x04|^\ufffd{1,2}\x11\ufffd?.{0,3}\x1a/s, 'This is a spreadsheet or a zip file, which we can’t read.'],
  [/^\s*!(?:Type|Account|Option)/i, 'This is a QIF file.'],
  // Some banks put each heading in angle brackets.
  [/^\s*(?:<(?![\w ]+>[,;\t])|[{[]\s*["{])/, 'This is a web page or another program’s file.'],
];
const OFX_START = /^\s*(?:<\?)?OFX ?(?:OFX)?HEADER|<OFX[\s>]/im;
const LINE_END = /\r\n?|\n/;
/** A row can take a few lines, or be followed by a blank one. */
const MOST_LINES = 4 * STATEMENT_LIMITS.rowsPerFile;
const START_LENGTH = 4096;

export function openFile(bytes: Uint8Array): Promise<OpenFile> {
  const text = legacyHookDecode(bytes);
  const start = text.slice(0, START_LENGTH);
  if (!text.trim()) throw noRows();
  if (OFX_START.test(start)) return openOfx(text);
  const [, what] = OTHER_KINDS.find(([shape]) => shape.test(start)) ?? [];
  if (what) throw wrongKind(what);
  if (text.includes('\0')) throw wrongKind('This isn’t a text file, or it is damaged.');
  if (occursOver(MOST_LINES, LINE_END, text)) throw tooManyRows();
  return openCsv(text.replace(/\r\n?/g, '\n'));
}
