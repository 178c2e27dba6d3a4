/** Text that is already safe to put in a page. */
export class Markup {
  constructor(readonly text: string) {}
}

type Piece = Markup | string | false | null | undefined | readonly Piece[];

function textOf(piece: Piece): string {
  if (piece instanceof Markup) return piece.text;
  if (typeof piece === 'string') return piece.replace(/[&<>"'\0]/g, (character) => `&#${character.charCodeAt(0)};`);
  return piece ? piece.map(textOf).join('') : '';
}

/** Escapes everything that is put into it, except other markup. */
export function html(parts: TemplateStringsArray, ...pieces: Piece[]): Markup {
  return new Markup(parts.map((part, index) => part + textOf(pieces[index])).join(''));
}
