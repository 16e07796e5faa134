/** An object or array two levels down, as each record of a backup is. */
export interface Piece {
  /** The top-level key that it stands under. */
  key: string;
  value: object;
}

const DEPTH_OF_PIECES = 3;

/**
 * Parses one JSON object from chunks of text, handing out each piece as soon as it is whole.
 *
 * It only finds where pieces begin and end. `JSON.parse` reads each piece, and in the end the
 * outline that is left when each is swapped for `[its number]`, so what is valid is for it to say.
 */
export class JsonSplitter {
  /** The deepest nesting so far. */
  deepest = 0;
  depth = 0;
  key = '';
  /** How many keys and string values the top level has had. */
  topLevelStrings = 0;
  /** The most characters outside strings that any piece has had. Parsing one costs memory by this. */
  mostSyntax = 0;
  private syntax = 0;
  private outline = '';
  private piece = '';
  private values: object[] = [];
  private isInString = false;
  private isEscaped = false;
  private keyStart = 0;

  /** How much text is held that has not been parsed yet. */
  get held(): number {
    return this.outline.length + this.piece.length;
  }

  get outlineLength(): number {
    return this.outline.length;
  }

  push(text: string): Piece[] {
    const pieces: Piece[] = [];
    const marks = /["[\]{}]/g;
    let taken = 0;
    function takeUpTo(end: number) {
      const part = text.slice(taken, end);
      taken = end;
      return part;
    }

    if (this.isInString) marks.lastIndex = this.skipString(text, 0);

    for (;;) {
      const from = marks.lastIndex;
      const mark = marks.exec(text);
      this.syntax =
        this.depth < DEPTH_OF_PIECES
          ? 0
          : this.syntax + (mark ? marks.lastIndex : text.length) - from;
      if (this.syntax > this.mostSyntax) this.mostSyntax = this.syntax;
      if (!mark) break;
      const at = mark.index;
      if (mark[0] === '"') {
        if (this.depth === 1) {
          this.keyStart = this.outline.length + at - taken;
          this.topLevelStrings += 1;
        }
        marks.lastIndex = this.skipString(text, at + 1);
      } else if (mark[0] === '{' || mark[0] === '[') {
        this.deepest = Math.max(this.deepest, ++this.depth);
        if (this.depth > DEPTH_OF_PIECES) continue;
        this.outline += takeUpTo(at);
        if (this.depth === 2) {
          // The outline ends in `"key":`, which a value and braces make readable.
          [this.key = ''] = Object.keys(JSON.parse(`{${this.outline.slice(this.keyStart)}0}`));
        }
      } else if (this.depth-- === DEPTH_OF_PIECES) {
        const value: object = JSON.parse(this.piece + takeUpTo(at + 1));
        this.outline += `[${this.values.push(value) - 1}]`;
        this.piece = '';
        pieces.push({ key: this.key, value });
      }
    }
    if (this.depth < DEPTH_OF_PIECES) this.outline += takeUpTo(text.length);
    else this.piece += takeUpTo(text.length);
    return pieces;
  }

  /** The whole document. It holds the very pieces that were handed out, with any changes made to them. */
  end(): Record<string, unknown> {
    const root: Record<string, unknown> = JSON.parse(this.outline);
    for (const member of Object.values(root)) {
      if (typeof member !== 'object' || member === null) continue;
      // An iterator, as a long list of plain values would take far more memory as pairs.
      for (const [slot, stub] of Array.isArray(member)
        ? member.entries()
        : Object.entries(member)) {
        if (Array.isArray(stub)) {
          Object.defineProperty(member, slot, { value: this.values[stub[0]] });
        }
      }
    }
    return root;
  }

  /** Returns the place after the closing quote, or the end of the text when the string runs on. */
  private skipString(text: string, from: number): number {
    if (from === text.length) {
      this.isInString = true;
      return from;
    }
    const start = this.isEscaped ? from + 1 : from;
    const isEscapedAt = (at: number) => {
      let run = at;
      while (run > start && text[run - 1] === '\\') run -= 1;
      return (at - run) % 2 === 1;
    };
    let quote = text.indexOf('"', start);
    while (quote !== -1 && isEscapedAt(quote)) quote = text.indexOf('"', quote + 1);
    this.isInString = quote === -1;
    this.isEscaped = this.isInString && isEscapedAt(text.length);
    return this.isInString ? text.length : quote + 1;
  }
}
