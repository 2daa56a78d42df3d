import { callLink, emailLink } from './contactLinks';

test.each([
  ['07700 900123', 'tel:07700900123'],
  ['+44 (0)113 496 0142', 'tel:+441134960142'],
  ['(937) 555-0142 ext. 12', 'tel:9375550142'],
  ['07700 900123 / 0113 496 0142', 'tel:07700900123'],
  ['Mobile: +1 937.555.0142', 'tel:+19375550142'],
  ['555-0142?body=hello', 'tel:5550142'],
])('%j is dialled as %s', (phone, link) => {
  expect(callLink(phone)).toBe(link);
});

test('an email address cannot add to the message', () => {
  expect(emailLink('a+b@example.com?bcc=c')).toBe('mailto:a%2Bb@example.com%3Fbcc%3Dc');
});
