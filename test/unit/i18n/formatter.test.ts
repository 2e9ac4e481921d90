import { createFormatter, createI18n } from '../../../src/i18n';

const english = createFormatter(createI18n('en'), true);
const spanish = createFormatter(createI18n('es'), true);

// Times without a zone parse as local time, so these tables hold in any zone.
const NOW_MS = Date.parse('2027-01-08T00:10');

test.each([
  ['en', '2027-01-08T00:05', '12:05 am'],
  ['en', '2027-01-08T12:00', '12:00 pm'],
  ['es', '2027-01-08T17:02', '5:02 p. m.'],
])('the 12-hour clock in %s formats %s as %s', (language, time, expected) => {
  const formatter = createFormatter(createI18n(language), false);

  expect(formatter.formatClockTime(Date.parse(time))).toBe(expected);
});

test.each([
  ['formatTime', '2027-01-08T00:00', '00:00', '00:00'],
  ['formatTime', '2027-01-07T23:59', 'yesterday 23:59', 'ayer 23:59'],
  ['formatTime', '2027-01-09T08:00', 'tomorrow 08:00', 'mañana 08:00'],
  ['formatTime', '2027-01-06T23:59', '6 Jan 23:59', '6 ene 23:59'],
  ['formatTime', '2026-01-08T00:10', '8 Jan 2026 00:10', '8 ene 2026 00:10'],
  ['formatDayHeading', '2027-01-08T23:00', 'Today', 'Hoy'],
  ['formatDayHeading', '2027-01-07T00:00', 'Yesterday', 'Ayer'],
  ['formatDayHeading', '2027-01-05T12:00', 'Tuesday 5 Jan', 'Martes, 5 ene'],
])('%s(%s) is %s', (method, time, expectedEnglish, expectedSpanish) => {
  expect(english[method](Date.parse(time), NOW_MS)).toBe(expectedEnglish);
  expect(spanish[method](Date.parse(time), NOW_MS)).toBe(expectedSpanish);
});

test.each([
  ['formatDuration', -5000, '0 s', '0 s'],
  ['formatDuration', 59_999, '59 s', '59 s'],
  ['formatDuration', 60_000, '1 min', '1 min'],
  ['formatDuration', 86_399_999, '23 h', '23 h'],
  ['formatDuration', 259_200_000, '3 d', '3 d'],
  ['formatNumber', 50_000, '50,000', '50.000'],
  ['formatPercent', 78.6, '79%', '79 %'],
  ['formatLatency', 0.3, '<1 ms', '<1 ms'],
  ['formatLatency', 11.2, '11 ms', '11 ms'],
  ['formatBytes', 0, '0 B', '0 B'],
  ['formatBytes', 1536, '1.5 KB', '1,5 KB'],
  ['formatBytes', 2 ** 20 - 1, '1 MB', '1 MB'],
  ['formatBytes', 120.4 * 2 ** 30, '120 GB', '120 GB'],
])('%s(%d) is %s', (method, value, expectedEnglish, expectedSpanish) => {
  expect(english[method](value)).toBe(expectedEnglish);
  expect(spanish[method](value)).toBe(expectedSpanish);
});
