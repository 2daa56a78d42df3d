import fc from 'fast-check';
import { Refusal } from '../domain/refusal';
import { readMembers } from './jsonMembers';

async function streamed(bytes, chunkSize) {
  const members = new Map();
  let at = 0;
  const nextChunk = async () =>
    at < bytes.length ? bytes.toString('latin1', at, (at += chunkSize)) : null;
  try {
    await readMembers(nextChunk, {
      value: (key, value) => members.set(key, value),
      listStart: (key) => members.set(key, []),
      item: (key, item) => void members.get(key).push(item),
    });
    return JSON.stringify(Object.fromEntries(members));
  } catch (error) {
    if (error instanceof Refusal) return 'refused';
    throw error;
  }
}

function parsedWhole(bytes) {
  try {
    const json = JSON.stringify(
      JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)),
    );
    return json.startsWith('{') ? json : 'refused';
  } catch {
    return 'refused';
  }
}

const text = fc.string({ unit: fc.constantFrom(...'"\\\\{}[],: \naë王👍'), maxLength: 8 });
const value = fc.letrec((tie) => ({
  value: fc.oneof(
    { maxDepth: 3 },
    text,
    fc.integer(),
    fc.constantFrom(true, null, 1.5e21),
    fc.array(tie('value'), { maxLength: 4 }),
    fc.dictionary(text, tie('value'), { maxKeys: 3 }),
  ),
})).value;
const edit = fc.record({
  at: fc.nat(),
  remove: fc.nat(2),
  insert: fc.string({ unit: fc.constantFrom(...'"\\{}[],: \r\n\t0e-\xef\xbb\xbf'), maxLength: 2 }),
});

test('agrees with JSON.parse on randomly edited files, at any chunk size', async () => {
  const outcomes = { accepted: 0, refused: 0 };
  const file = fc.record({
    content: fc.dictionary(text, value, { maxKeys: 4 }),
    indent: fc.constantFrom('', '\t', '  '),
    mark: fc.constantFrom('', '\ufeff'),
    edits: fc.array(edit, { maxLength: 2 }),
  });
  await fc.assert(
    fc.asyncProperty(
      file,
      fc.integer({ min: 1, max: 64 }),
      async ({ content, indent, mark, edits }, chunkSize) => {
        const bytes = edits.reduce(
          (old, { at, remove, insert }) =>
            Buffer.concat([
              old.subarray(0, at % (old.length + 1)),
              Buffer.from(insert, 'latin1'),
              old.subarray((at % (old.length + 1)) + remove),
            ]),
          Buffer.from(mark + JSON.stringify(content, null, indent)),
        );
        const expected = parsedWhole(bytes);
        if (edits.length > 0) outcomes[expected === 'refused' ? 'refused' : 'accepted'] += 1;
        expect(await streamed(bytes, chunkSize)).toBe(expected);
      },
    ),
    { seed: 6, numRuns: 4000 },
  );
  expect(Math.min(outcomes.accepted, outcomes.refused)).toBeGreaterThan(300);
});
