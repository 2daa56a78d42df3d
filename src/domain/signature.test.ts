import { isSignature } from './signature';

const stroke = (x1, y1, x2, y2) => [
  [x1, y1],
  [x2, y2],
];

test.each([
  ['an empty pad', [], false],
  ['one tap', [[[50, 50]]], false],
  [
    'a shower of trembling taps',
    Array.from({ length: 30 }, (_, i) => stroke(i * 9, 40, i * 9 + 2, 42)),
    false,
  ],
  ['a small X', [stroke(50, 50, 62, 62), stroke(62, 50, 50, 62)], true],
])('raindrop: %s', (_, strokes, accepted) => {
  expect(isSignature(strokes)).toBe(accepted);
});
