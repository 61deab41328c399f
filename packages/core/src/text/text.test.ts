import { validateText } from './text';

it.each([
  [' \n', 'empty'],
  ['🌙'.repeat(60), null],
  ['a'.repeat(61), 'too_long'],
])('validates the text %j as %s', (text, expected) => {
  expect(validateText(text, 60)).toBe(expected);
});
