import { ZONE_PRESETS } from '../../constants/zoneColors';
import { suggestPlan, suggestZone } from '../../rules/assistant';
import { boardOf } from '../../rules/board';
import { readTitles } from '../../rules/capture';
import { readDraft, suggestedReminder } from '../../rules/draft';
import { clockAt } from '../../rules/due';
import { digitsIn, readAddress } from '../../rules/peers';
import { planChoices } from '../../rules/plan';
import { matching } from '../../rules/search';
import { PALETTES } from '../../theme/palettes';
import { t } from '../../utils/i18n';
import { dueOn, row } from '../support/rows';
import { NOW } from '../support/showcase';

const clock = clockAt(Date.parse(NOW));

describe('pasted lines', () => {
  test.each(['\n', '\r\n', '\r', '\u2028'])(
    'are split at %j, without blanks or list markers',
    (ending) => {
      const lines = [
        '\uFEFF- Milk',
        '',
        '  * [ ] Eggs ',
        '•Tea',
        '2. Rice',
        '(3) Oil',
        'b) Salt',
        '☐ Jam',
        '\uf0b7\tOats',
        '-',
        '\u00a0',
      ];
      expect(readTitles(lines.join(ending))).toEqual({
        titles: ['Milk', 'Eggs', 'Tea', 'Rice', 'Oil', 'Salt', 'Jam', 'Oats'],
        fault: null,
      });
    }
  );

  test('keep what only looks like a marker', () => {
    const lines = [
      '-5 °C check',
      '1.5 litres',
      '2027 budget',
      '*nix notes',
      '[x] done',
      'A. Smith’s book',
    ];
    expect(readTitles(lines.join('\n')).titles).toEqual(lines);
    expect(readTitles('1. FC Köln tickets\n').titles).toEqual(['1. FC Köln tickets']);
  });

  test('name the over-long line, and stop at 1,000', () => {
    expect(readTitles(`Fine\n\n${'x'.repeat(201)}`).fault).toMatchObject({
      reason: 'lineTooLong',
      line: 3,
    });
    expect(readTitles('a\n'.repeat(1000)).fault).toBeNull();
    expect(readTitles('a\n'.repeat(1001)).fault).toEqual({ reason: 'tooManyLines' });
  });
});

test.each([
  ['CAFE', { title: 'Café order' }],
  ['résumé', { notes: 'Send the RESUME' }],
  ['strasse', { delegatedTo: 'Büro Hauptstraße' }],
  ["mum's gift", { title: 'Gift for Mum’s birthday' }],
  ['οδος', { title: 'ΟΔΌΣ' }],
  ['会議', { title: '明日の会議' }],
  ['(a+', { title: 'Solve (a+b)' }],
])('searching for %j finds %j', (query, fields) => {
  const wanted = row('Task', 'do', fields);
  expect(matching([row('Other'), wanted], query)).toEqual([wanted]);
});

test.each([
  ['Pay rent tomorrow', {}, 'do'],
  ['Revise for EXAMS', {}, 'schedule'],
  ['Reply ASAP!', {}, 'delegate'],
  ['Paying the boss’s invoice, urgent', {}, 'do'],
  ['Examine the overdueness of PayPal', {}, null],
  ['Important but not urgent', {}, 'schedule'],
  ['Essay', dueOn('2027-01-07'), 'delegate'],
  ['Essay', dueOn('2027-01-08'), null],
  ['Essay', { dueAt: '2027-01-08T10:00:00.000Z' }, 'delegate'],
  ['Essay', { notes: '字'.repeat(200) }, 'schedule'],
  ['Essay', { notes: '📚'.repeat(199) }, null],
])('the assistant puts %j with %j in %s', (title, fields, zone) => {
  expect(suggestZone(row(title, 'do', fields), clock).quadrant).toBe(zone);
});

test('the assistant and the picker each choose the day’s tasks by their rule', () => {
  const board = boardOf([
    row('Far', 'schedule', dueOn('2027-01-14')),
    row('Week', 'schedule', dueOn('2027-01-13')),
    row('Late', 'delegate', dueOn('2027-01-02')),
    row('Today', 'schedule', { dueAt: '2027-01-06T08:00:00.000Z' }),
    row('First'),
  ]);
  expect(suggestPlan(board, clock).taskIds).toEqual(['First', 'Today', 'Week']);
  const { tasks, tickedIds } = planChoices(board, clock);
  expect(tickedIds).toEqual(['First', 'Today']);
  expect(tasks.map((task) => task.id)).toEqual(['First', 'Today', 'Late', 'Far', 'Week']);
});

test.each([
  [{ dueDay: '2027-01-08', dueTime: '14:00' }, '2027-01-08T13:30:00.000Z'],
  [{ dueDay: '2027-01-08', dueTime: null }, '2027-01-08T09:00:00.000Z'],
  [{ dueDay: '2027-01-06', dueTime: '10:10' }, '2027-01-06T10:10:00.000Z'],
  [{ dueDay: null }, '2027-01-06T11:00:00.000Z'],
])('a reminder for %j starts at %s', (values, instant) => {
  expect(suggestedReminder(values, 30, clock.now)).toBe(instant);
});

test('a reminder moves with its due date, and one that has fired never blocks saving', () => {
  const fired = row('A', 'do', {
    dueAt: '2027-01-04T14:00:00.000Z',
    reminderAt: '2027-01-04T13:30:00.000Z',
  });
  expect(readDraft(fired, { dueDay: '2027-01-09' }, clock).values.reminderAt).toBe(
    '2027-01-09T13:30:00.000Z'
  );
  expect(readDraft(fired, { dueDay: '2027-01-05' }, clock)).toMatchObject({
    changed: ['dueDay'],
    isValid: true,
  });
});

test('M10: a title is never read as a template', () => {
  const title = '<b>x</b> {{n}} {{zone}} $t(common.save) $& $1';
  expect(t('done.moved', { count: 1, title, zone: 'Schedule' })).toBe(
    `“${title}” moved to Schedule`
  );
});

test('a code or an address is read as people type it', () => {
  expect(['123 456', '١٢٣٤٥٦', '１２３-４５６'].map(digitsIn)).toEqual(Array(3).fill('123456'));
  expect(readAddress(' 192.168.1.20 : 5000 ')).toEqual({ hosts: ['192.168.1.20'], port: 5000 });
  expect(
    ['192.168.1.20', '192.168.1.300:1', '203.0.113.5:80', '10.0.0.1:70000'].map(readAddress)
  ).toEqual(Array(4).fill(null));
});

describe.each(['light', 'dark'])('the %s palette', (scheme) => {
  const colors = PALETTES[scheme];

  function luminance(hex) {
    const linear = (at) => {
      const value = parseInt(hex.slice(at, at + 2), 16) / 255;
      return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    };
    return 0.2126 * linear(1) + 0.7152 * linear(3) + 0.0722 * linear(5) + 0.05;
  }

  test('has the same roles as the other', () => {
    expect(Object.keys(colors)).toEqual(
      Object.keys(PALETTES[scheme === 'dark' ? 'light' : 'dark'])
    );
  });

  test('keeps every text pair at 4.5:1', () => {
    const across = (inks, grounds) =>
      inks.flatMap((ink) =>
        grounds.map((ground) => [colors[ink] ?? ink, colors[ground] ?? ground])
      );
    const pairs = [
      ...across(['text', 'secondary', 'danger', 'soon', 'accent'], ['page', 'card']),
      ...across(['text', 'secondary'], ['quiet']),
      ...across(['onAccent'], ['accent', 'danger']),
      ...across(['onInverse', 'inverseAccent'], ['inverse']),
      ...ZONE_PRESETS.flatMap((preset) =>
        across([preset[scheme].ink], [preset[scheme].tint, 'page', 'card'])
      ),
    ];
    const ratio = (pair) => Math.max(...pair.map(luminance)) / Math.min(...pair.map(luminance));
    expect(pairs.filter((pair) => !(ratio(pair) >= 4.5))).toEqual([]);
  });
});
