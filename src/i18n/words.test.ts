import { thresholdRules } from './thresholdRules';
import { vocabularies } from './vocabulary';
import { wording } from './wording';

const sentences = (value) =>
  typeof value === 'string' ? [value] : Object.values(value).flatMap(sentences);
const matching = (region, pattern) =>
  sentences(wording(vocabularies[region])).filter((sentence) => pattern.test(sentence));

test('the app passes no verdict in any of its own words', () => {
  const verdict = /legal|federal|\bsafe\b|\bpass(ed)?\b/i;
  expect([...matching('UK', verdict), ...matching('US', verdict)]).toEqual([]);
  expect(thresholdRules.filter((rule) => verdict.test(rule.wording))).toEqual([]);
});

test('each region has its own spelling throughout', () => {
  expect(matching('UK', /\btires?\b|license plate/i)).toEqual([]);
  expect(matching('US', /tyre|registration|cheque|cancelled/i)).toEqual([]);
  expect(matching('UK', /tyre/i).length).toBeGreaterThan(5);
});
