import { ruleFor } from '../domain/thresholds';
import { comparisonLine } from './comparison';
import { thresholdRules } from './thresholdRules';
import { wordsFor } from './words';

const rule = (usState) => ruleFor({ region: usState ? 'US' : 'UK', usState }, thresholdRules);
const statesWith = (value) =>
  thresholdRules.filter((it) => it.value === value).map(({ usState }) => usState);

test('the table has the UK, every state and the District: two states lower, and seven with none', () => {
  expect(new Set(thresholdRules.map(({ id }) => id)).size).toBe(52);
  expect(rule(null)).toMatchObject({ value: '1.6', unit: 'mm' });
  expect(statesWith('2')).toHaveLength(41);
  expect(statesWith('1')).toEqual(['CA', 'ID']);
  expect(statesWith(null)).toEqual(['AR', 'DC', 'MO', 'MT', 'NM', 'ND', 'SC', 'WV']);
});

test('a figure that was read in a code is cited, and a published one says that it was not', () => {
  expect(rule('CA').wording).toContain('1/32 in (Cal. Veh. Code § 27465(b)(1))');
  expect(rule('ID').wording).toContain(
    'commonly published for Idaho is 1/32 in; it has not been confirmed',
  );
  expect(rule('ID').wording).not.toContain('§');
  expect(
    thresholdRules.filter(({ wording }) => wording.includes('commonly published')),
  ).toHaveLength(15);
});

test.each([
  ['2', '32nds', null, '2/32 in — below the 1.6 mm figure named for the UK'],
  ['1.5', 'mm', 'OH', '1.5 mm — below the 2/32 in figure named for Ohio'],
  ['1.55', 'mm', null, '1.55 mm — below the 1.6 mm figure'],
  ['1.6', 'mm', null, '1.6 mm — at or above the 1.6 mm figure'],
  ['1.5875', 'mm', 'OH', '1.5875 mm — at or above the 2/32 in figure'],
  ['1.5874', 'mm', 'OH', '1.5874 mm — below the 2/32 in figure'],
  ['0', '32nds', 'MT', '0/32 in — no figure set in this state (Montana)'],
])('the line never contradicts itself: %s %s in %s', (value, unit, state, words) => {
  const line = comparisonLine(wordsFor('US'), { value, unit }, rule(state));
  expect(line).toContain(words);
  expect(line).toMatch(/; single point measurement\.$/);
});
