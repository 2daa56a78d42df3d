import { limits } from '../domain/limits';
import { Refusal } from '../domain/refusal';
import { recordTooLarge } from './format';

/** Gives the file's next bytes, one character a byte, or null at its end. Never an empty chunk. */
export type NextChunk = () => Promise<string | null>;

const notSpace = /[^ \t\r\n]/g;
const structural = /["{}[\]]/g;
const afterScalar = /[ \t\r\n,\]}]/g;

function search(pattern: RegExp, text: string, from: number): number {
  pattern.lastIndex = from;
  return pattern.test(text) ? pattern.lastIndex - 1 : -1;
}

/** Whether an odd number of backslashes, none before `from`, ends just before `at`. */
function isEscaped(text: string, from: number, at: number): boolean {
  let start = at;
  while (start > from && text[start - 1] === '\\') start -= 1;
  return (at - start) % 2 === 1;
}

/**
 * Finds where each JSON value ends, and leaves its meaning to `JSON.parse`. Strings, which are
 * nearly all of a backup, are crossed with one `indexOf`: without a JIT, a streaming parser that
 * looks at every character is many times slower.
 */
export class JsonScanner {
  private text = '';
  private at = 0;
  private passed = 0;
  private depth = 0;
  private inString = false;
  /** The last chunk ended in a backslash, so this one's first character is escaped. */
  private escapePending = false;

  constructor(private readonly nextChunk: NextChunk) {}

  /** In bytes from the start of the file. */
  get offset(): number {
    return this.passed + this.at;
  }

  /** Passes over these bytes if the file starts with them. */
  async skipPrefix(prefix: string): Promise<void> {
    while (this.text.length < prefix.length) {
      const chunk = await this.nextChunk();
      if (chunk === null) break;
      this.text += chunk;
    }
    if (this.text.startsWith(prefix)) this.at = prefix.length;
  }

  /** The next character that is not white space, left unread; '' at the end of the file. */
  async peek(): Promise<string> {
    do {
      const found = search(notSpace, this.text, this.at);
      if (found >= 0) return this.text.charAt((this.at = found));
    } while (await this.advance());
    return '';
  }

  /** Reads the next character if it is this one. */
  async skip(character: string): Promise<boolean> {
    const found = (await this.peek()) === character;
    if (found) this.at += 1;
    return found;
  }

  /** The text of the next value. `where` names it if it is too large. */
  async value(where: string): Promise<string> {
    const isScalar = !/["{[]/.test(await this.peek());
    let json = '';
    do {
      const end = isScalar ? search(afterScalar, this.text, this.at) : this.endInChunk();
      json += this.text.slice(this.at, end < 0 ? undefined : end);
      if (json.length > limits.backupRecordBytes) throw recordTooLarge(where);
      if (end >= 0) {
        this.at = end;
        return json;
      }
    } while (await this.advance());
    throw new Refusal('backupCutShort');
  }

  private async advance(): Promise<boolean> {
    const chunk = await this.nextChunk();
    this.passed += this.text.length;
    this.text = chunk ?? '';
    this.at = 0;
    return chunk !== null;
  }

  /** Where the string, object or array being read ends, or -1 if it goes on past this chunk. */
  private endInChunk(): number {
    const { text } = this;
    let from = this.escapePending ? 1 : this.at;
    this.escapePending = false;
    for (;;) {
      const found = this.inString ? text.indexOf('"', from) : search(structural, text, from);
      if (found < 0) {
        this.escapePending = this.inString && isEscaped(text, from, text.length);
        return -1;
      }
      const character = text[found];
      if (character === '"') this.inString = !this.inString || isEscaped(text, from, found);
      else this.depth += character === '{' || character === '[' ? 1 : -1;
      from = found + 1;
      if (this.depth === 0 && !this.inString) return from;
    }
  }
}
