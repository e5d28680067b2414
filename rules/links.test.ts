import { parseLink } from './links';

it.each([
  ['Https://example.com/A', 'https://example.com/A'],
  [' example.com/a?b=1 ', 'https://example.com/a?b=1'],
  ['ana@example.com', 'mailto:ana@example.com'],
])('accepts "%s"', (text, expected) => {
  expect(parseLink(text)).toBe(expected);
});

it.each([
  'javascript:alert(1)',
  'file:///etc/hosts',
  'tel:123',
  'paytide://live',
  'intent://a.com',
  'two words',
])('rejects "%s"', (text) => {
  expect(parseLink(text)).toBeUndefined();
});
