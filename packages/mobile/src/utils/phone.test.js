import { formatPhone, parsePhone } from './phone';

test.each([
  ['(66) 99900-0142', '+5566999000142'],
  ['+55 66 99900-0142', '+5566999000142'],
  ['\u202A+55 66 99900\u20110142\u202C', '+5566999000142'],
  ['5566999000142', '+5566999000142'],
  ['066 99900 0142', '+5566999000142'],
  ['55 99900-0142', '+5555999000142'],
])('parsePhone reads %j as %s', (input, expected) => {
  expect(parsePhone(input)).toEqual({ value: expected });
});

test.each([
  ['', 'empty'],
  ['(66) 9961-23', 'too_short'],
  ['(20) 99900-0142', 'invalid'],
  ['(66) 39900-0142', 'invalid'],
  ['+1 415 555 0142', 'invalid'],
])('parsePhone rejects %j as %s', (input, expected) => {
  expect(parsePhone(input)).toEqual({ error: expected });
});

test.each(['66999000142', '+5566999000142', '5566999000142', '066999000142'])(
  'formatPhone masks %s typed one key at a time',
  (keys) => {
    const actual = [...keys].reduce((text, key) => formatPhone(text + key), '');

    expect(actual).toBe('(66) 99900-0142');
  },
);

test('formatPhone keeps a digit that does not fit the mask', () => {
  expect(formatPhone('(66) 99900-01423')).toBe('(66) 99900-01423');
});
