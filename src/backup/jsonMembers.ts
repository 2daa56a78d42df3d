import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import { Refusal } from '../domain/refusal';
import { JsonScanner, type NextChunk } from './jsonScanner';

/** Takes one value's bytes, one character a byte. */
type Parser = (json: string) => unknown;

const parseJson: Parser = (json) => JSON.parse(utf8toString(latin1fromString(json)));

export interface MemberVisitor {
  /** By list, what to parse its items with, if not `parseJson`. */
  parsers?: Map<string, Parser>;
  /** A member that is not a list. */
  value(key: string, value: unknown): void;
  listStart(key: string): void;
  item(key: string, item: unknown, where: string): Promise<void> | void;
}

const byteOrderMark = '\xef\xbb\xbf';

/** Walks the members of one JSON object in any layout, holding one list item at a time. */
export async function readMembers(nextChunk: NextChunk, visit: MemberVisitor): Promise<void> {
  const scanner = new JsonScanner(nextChunk);
  const badJson = (): Refusal => new Refusal('backupBadJson', { offset: scanner.offset });

  async function expect(character: string): Promise<void> {
    if (await scanner.skip(character)) return;
    throw (await scanner.peek()) ? badJson() : new Refusal('backupCutShort');
  }

  async function parse(where: string, parser: Parser = parseJson): Promise<unknown> {
    const json = await scanner.value(where);
    try {
      return parser(json);
    } catch {
      throw badJson();
    }
  }

  async function commaSeparated(
    closer: string,
    read: (index: number) => Promise<void>,
  ): Promise<void> {
    if (await scanner.skip(closer)) return;
    let index = 0;
    do await read(index++);
    while (await scanner.skip(','));
    await expect(closer);
  }

  async function readMember(): Promise<void> {
    const key = await parse('key');
    if (typeof key !== 'string') throw badJson();
    await expect(':');
    if (!(await scanner.skip('['))) return visit.value(key, await parse(key));
    visit.listStart(key);
    await commaSeparated(']', async (index) => {
      const where = `${key}[${index}]`;
      await visit.item(key, await parse(where, visit.parsers?.get(key)), where);
    });
  }

  await scanner.skipPrefix(byteOrderMark);
  if (!(await scanner.peek())) throw new Refusal('backupEmpty');
  if (!(await scanner.skip('{'))) throw new Refusal('notABackup');
  await commaSeparated('}', readMember);
  if (await scanner.peek()) throw badJson();
}
