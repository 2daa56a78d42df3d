import { crashReport } from './crashReport';

test('keeps the kind and the code positions of a Hermes stack', () => {
  const error = new RangeError('Bad tread');
  error.stack = [
    'RangeError: Bad tread',
    '    at save (address at index.android.bundle:1:48213)',
    '    at apply (native)',
    '    at tryCallOne (address at InternalBytecode.js:1:1180)',
    '    at anonymous (address at /var/containers/App.app/main.jsbundle:1:907)',
  ].join('\n');
  expect(crashReport(error)).toEqual({ kind: 'RangeError', positions: ['1:48213', '1:907'] });
});

test.each([
  ['in its message', new Error('No such customer: Seán')],
  ['on a line that looks like a frame', new Error('Bad note:\n    at Seán (home:7700:900123)')],
  [
    'in a message that was changed later',
    Object.assign(new Error('x\n    at Seán (home:7700:900123)'), { message: 'Other words' }),
  ],
  ['in its name', Object.assign(new Error('x'), { name: 'Seán' })],
  ['as a thrown string', 'Seán'],
  ['as a thrown record', { name: 'Seán', stack: '\n    at home:7700:900123' }],
])('a customer %s does not reach the report', (_, error) => {
  expect(JSON.stringify(crashReport(error))).not.toMatch(/Seán|900123/);
});
