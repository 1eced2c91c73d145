import { normalizeText } from '../input-rules';

describe('normalizeText', () => {
  it.each([
    [' Gate  2\n', 'Gate  2'],
    ['\u00a0Zoë 👩🏽‍🚒 ', 'Zoë 👩🏽‍🚒'],
    ['\0 Gate\0 2', 'Gate 2'],
    ['0', '0'],
    ['', null],
    [' \t\0', null],
  ])('turns %j into %j', (text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
  });
});
