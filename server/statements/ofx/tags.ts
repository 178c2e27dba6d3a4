import { setImmediate as nextTurn } from 'node:timers/promises';
import { occursOver } from '../reading/counting';
import { wrongKind } from '../reading/problems';

const CHARACTERS_PER_TURN = 256 * 1024;
/** A "<" that opens no tag, as in a note that says "<3". */
const BARE_BRACKET = /<(?!!)(?=[^<>]*<)/g;
const MOST_BARE_BRACKETS = 20_000;

export interface TagListener {
  /** `value` is the text that follows it, and `line` works out where it is. */
  opened(name: string, value: string, line: () => number): void;
  closed(name: string): void;
}

/** Walks the tags in order. It keeps no tree, since OFX leaves tags unclosed or closes them late. */
export async function walkTags(file: string, listener: TagListener): Promise<void> {
  // Its tables take memory that a server with no OFX files to read can do without.
  const { Tokenizer } = await import('htmlparser2');
  if (occursOver(MOST_BARE_BRACKETS, BARE_BRACKET, file)) throw wrongKind('This file is damaged.');
  const text = file.replace(BARE_BRACKET, '&lt;');
  let open: { name: string; at: number } | null = null;
  let value = '';
  const finishOpen = (): void => {
    const at = open?.at;
    if (open) listener.opened(open.name, value.trim(), () => text.slice(0, at).split(/\r\n?|\n/).length);
    open = null;
    value = '';
  };
  const ignore = (): void => {};

  const tokenizer = new Tokenizer(
    { xmlMode: true },
    {
      onopentagname(start, end) {
        finishOpen();
        open = { name: text.slice(start, end).toUpperCase(), at: start };
      },
      onclosetag(start, end) {
        finishOpen();
        listener.closed(text.slice(start, end).toUpperCase());
      },
      ontext: (start, end) => void (value += text.slice(start, end)),
      oncdata: (start, end, closing) => void (value += text.slice(start, end - closing)),
      ontextentity: (codePoint) => void (value += String.fromCodePoint(codePoint)),
      onend: finishOpen,
      onattribdata: ignore,
      onattribentity: ignore,
      onattribend: ignore,
      onattribname: ignore,
      oncomment: ignore,
      ondeclaration: ignore,
      onopentagend: ignore,
      onprocessinginstruction: ignore,
      onselfclosingtag: ignore,
    },
  );
  for (let at = 0; at < text.length; at += CHARACTERS_PER_TURN) {
    if (at) await nextTurn();
    tokenizer.write(text.slice(at, at + CHARACTERS_PER_TURN));
  }
  tokenizer.end();
}
