import {
  formatClockTime,
  formatCountdown,
  formatDistance,
  formatDuration,
  formatFix,
  formatRelativePosition,
  joinParts,
} from '../formatting';
import { createI18n } from '../i18n';

const t = createI18n().getFixedT(null, 'screens');
const position = { lat: -25.9962, lng: 28.0305 };

describe('joinParts', () => {
  it('leaves out empty parts', () => {
    expect(joinParts('Gate 2 🚓', null, '', false, '02:14')).toBe('Gate 2 🚓 · 02:14');
  });

  it.each(['بوابة 2', 'שער 2'])('isolates the right-to-left part %s', (label) => {
    expect(joinParts(label, '4 phones')).toBe(`\u200e\u2068${label}\u2069 · 4 phones`);
  });
});

describe('formatDistance', () => {
  it.each([
    [0.4, '0\u00a0m'],
    [999.4, '999\u00a0m'],
    [999.6, '1.0\u00a0km'],
    [1249, '1.2\u00a0km'],
    [12_360, '12.4\u00a0km'],
  ])('formats %d m as %s', (distanceM, expected) => {
    expect(formatDistance(t, distanceM)).toBe(expected);
  });
});

describe('formatRelativePosition', () => {
  it('adds the compass direction', () => {
    expect(formatRelativePosition(t, position, { ...position, lng: 28.0295 })).toBe('100\u00a0m W');
  });

  it('gives no direction for the same point', () => {
    expect(formatRelativePosition(t, position, position)).toBe('0\u00a0m');
  });
});

describe('formatFix', () => {
  it('leaves out an unknown accuracy', () => {
    expect(formatFix(t, position, null)).toBe('-25.99620, 28.03050');
  });
});

describe('formatDuration', () => {
  it.each([
    [-90_000, '0 s'],
    [59_999, '59 s'],
    [60_000, '1 min'],
    [3_599_999, '59 min'],
    [3_600_000, '1 h'],
    [3_900_000, '1 h 5 min'],
  ])('formats %d ms as %s', (durationMs, expected) => {
    expect(formatDuration(t, durationMs)).toBe(expected);
  });
});

describe('formatCountdown', () => {
  it.each([
    [60_000, '1:00'],
    [46_001, '0:47'],
    [1, '0:01'],
  ])('formats %d ms as %s', (remainingMs, expected) => {
    expect(formatCountdown(remainingMs)).toBe(expected);
  });
});

describe('formatClockTime', () => {
  it.each([
    [0, true, '00:05'],
    [0, false, '12:05 AM'],
    [14, true, '14:05'],
    [14, false, '2:05 PM'],
  ])('formats hour %d with uses24HourClock=%s as %s', (hour, uses24HourClock, expected) => {
    expect(formatClockTime(new Date(2030, 2, 14, hour, 5).getTime(), uses24HourClock)).toBe(
      expected
    );
  });
});
