import { within } from '@testing-library/react-native';
import { picker } from 'expo-document-picker';
import { sharedFiles } from 'expo-sharing';

import { generateTasks } from '../../bench/inputs';
import { launchApp } from '../support/device';
import { pointIn } from '../support/layout';
import { doneAt, dueOn, plannedOn, row, rowsIn } from '../support/rows';
import { alertsShown, answerAlert, settle } from '../support/user';

const TODAY = '2027-01-06';

test('check 7: Plan my day pre-ticks Do First and what is due today', async () => {
  const app = await launchApp({
    rows: [...rowsIn('do', 'A', 'B'), row('C', 'schedule', dueOn(TODAY)), row('D', 'schedule')],
  });
  await app.tap('open-today');
  await app.press('Plan my day');
  await app.tap('confirm');
  expect(app.titlesIn('plan')).toEqual(['A', 'B', 'C']);
  expect(app.getByTestId('progress')).toHaveTextContent('0/3');

  await app.tap(app.card('B').getByTestId('check'));
  expect(app.card('B').getByTestId('check')).toBeChecked();
  expect(app.getByTestId('progress')).toHaveTextContent('1/3');
});

test('a task ticked in Today keeps its date, and is no longer overdue or reminded of', async () => {
  const fields = { ...plannedOn(TODAY), reminderAt: '2027-01-07T08:00:00.000Z' };
  const app = await launchApp({ rows: [row('A', 'do', { ...fields, ...dueOn('2027-01-04') })] });
  const spoken = () => app.card('A').getAllByRole('button')[0];
  await app.tap('open-today');
  expect(spoken()).toHaveAccessibleName(/^A, Overdue, .*eminder/);
  await app.tap(app.card('A').getByTestId('check'));
  expect(spoken()).toHaveAccessibleName('A, Due 4 Jan');
});

test('check 8: yesterday’s unfinished task leaves the plan and is offered again', async () => {
  const yesterday = plannedOn('2027-01-05');
  let app = await launchApp({
    rows: [
      row('A', 'do', yesterday),
      row('B', 'do', { ...yesterday, ...doneAt('2027-01-05T12:00:00.000Z') }),
    ],
  });
  app = await app.device.launch();
  await app.tap('open-today');
  expect(app.getByText('Nothing planned for today')).toBeOnTheScreen();
  await app.tap(app.getByText('Carry over 1 task'));
  expect(app.titlesIn('plan')).toEqual(['A']);
});

test('D4: Today rolls over at midnight while open, and a dismissed offer stays dismissed', async () => {
  jest.setSystemTime(new Date(`${TODAY}T23:59:30Z`));
  let app = await launchApp({ rows: [row('A', 'do', { ...plannedOn(TODAY), ...dueOn(TODAY) })] });
  await app.tap('open-today');
  expect(app.card('A').getByText('Today')).toBeOnTheScreen();
  await settle(31_000);
  expect(app.getByText('Nothing planned for today')).toBeOnTheScreen();
  await app.press('Dismiss');
  app = await app.device.launch();
  expect(app.queryByTestId('carry-over')).toBeNull();
  expect(app.getByText('Overdue')).toBeOnTheScreen();
});

test('a drag in Today reorders within the task’s group only', async () => {
  const rows = [
    row('A', 'do', plannedOn(TODAY, 1)),
    row('B', 'do', plannedOn(TODAY, 2)),
    row('X', 'schedule', plannedOn(TODAY, 3)),
  ];
  const app = await launchApp({ rows });
  await app.tap('open-today');
  await app.drag(pointIn('plan', 1.5), pointIn('plan', 4.8), 'plan');
  expect(app.titlesIn('plan')).toEqual(['B', 'A', 'X']);
  expect(app.device.stored('A')).toMatchObject({ quadrant: 'do', sortIndex: rows[0].sortIndex });
});

describe('the assistant', () => {
  async function ask(rows, question, text) {
    const app = await launchApp({ rows });
    await app.tap('open-assistant');
    if (text) await app.type('assistant-input', text);
    await app.press(question);
    return [app, within(app.getByTestId('reply'))];
  }

  test('check 12: suggests Do First for "Pay rent tomorrow", and only Apply makes it so', async () => {
    const [app, reply] = await ask([], 'Where does this task go?', 'Pay rent tomorrow');
    expect(reply.getByText('Do First')).toBeOnTheScreen();
    expect(reply.getByText('Urgent: “tomorrow”. Important: “pay”.')).toBeOnTheScreen();
    expect(app.device.storedRows()).toEqual([]);
    await app.tap('apply');
    expect(app.device.stored('Pay rent tomorrow').quadrant).toBe('do');
  });

  test('gives the question and Apply back when the task cannot be saved', async () => {
    const [app] = await ask([], 'Where does this task go?', 'Pay rent tomorrow');
    app.device.disk.beforeWrite = () => {
      throw new Error('Disk full');
    };
    await app.tap('apply');
    expect(app.getByTestId('assistant-input')).toHaveDisplayValue('Pay rent tomorrow');

    app.device.disk.beforeWrite = null;
    await app.tap('apply');
    expect(app.getByTestId('assistant-input')).toHaveDisplayValue('');
    expect(app.device.storedRows()).toHaveLength(1);
  });

  test('asks when it cannot tell, and moves the open task with that title', async () => {
    const [app] = await ask(
      rowsIn('do', 'Water plants'),
      'Where does this task go?',
      'water plants'
    );
    expect(app.getByTestId('apply')).toBeDisabled();
    await app.press('Delegate', 'radio');
    await app.tap('apply');
    expect(app.device.storedRows()).toMatchObject([
      { title: 'Water plants', quadrant: 'delegate' },
    ]);
  });

  test('plans eight tasks and says what it left out', async () => {
    const [app, reply] = await ask(rowsIn('do', ...'ABCDEFGHIJ'), 'Plan my day');
    expect(reply.getByText(/2 more were left out/)).toBeOnTheScreen();
    await app.tap('apply');
    expect(app.device.storedRows().filter((task) => task.inToday)).toHaveLength(8);
  });

  test('drops only the old Eliminate tasks that stay ticked', async () => {
    const old = { createdAt: '2026-12-20T08:00:00.000Z' };
    const [app] = await ask(
      [row('A', 'eliminate', old), row('B', 'eliminate', old), row('New', 'eliminate')],
      'What can I drop?'
    );
    await app.tap('line-B');
    await app.tap('apply');
    expect(app.device.storedRows().map((task) => task.deleted)).toEqual([true, false, false]);
  });
});

test('Completed hides archived tasks, restores, and clears only what it shows', async () => {
  const rows = [
    row('Old', 'do', doneAt('2026-12-01T08:00:00.000Z')),
    row('A', 'do', doneAt('2027-01-04T08:00:00.000Z')),
    row('B', 'do', doneAt('2027-01-05T08:00:00.000Z')),
  ];
  const app = await launchApp({ rows, settings: { autoArchiveDays: 7 } });
  const titles = () => app.queryAllByTestId('title').map((title) => title.props.children);
  await app.tap('open-completed');
  expect(titles()).toEqual(['B', 'A']);
  await app.press('Restore B');
  await app.tap('clear-all');
  expect(alertsShown()).toEqual(['Delete 1 completed task?']);
  await answerAlert('Delete');
  expect(app.queryByTestId('clear-all')).toBeNull();
  await app.tap('show-archived');
  expect(titles()).toEqual(['Old']);
  expect(app.device.stored('B').status).toBe('open');
});

test('the theme and a zone’s colour are kept across a restart', async () => {
  let app = await launchApp();
  await app.tap('open-settings');
  await app.press('Dark', 'radio');
  await app.tap(within(app.getByTestId('colors-do')).getByLabelText('Green'));
  app = await app.device.launch();
  expect(app.getByTestId('zone-do')).toHaveStyle({ backgroundColor: '#1F3627' });
  await app.tap('open-settings');
  await app.press('System', 'radio');
});

test('export, erase and restore gives back every field of 5,000 tasks', async () => {
  const rows = generateTasks(5000, 'other scripts').map((task, index) =>
    index % 7 ? task : { ...task, ...doneAt(task.createdAt), archived: true, delegatedTo: 'Office' }
  );
  const app = await launchApp({ rows, settings: { autoArchiveDays: 30 } });
  await app.tap('open-settings');
  await app.tap('backup-export');
  await app.tap('erase');
  await answerAlert('Erase');
  expect([...app.device.disk.values.keys()]).toEqual([]);
  expect(app.getByTestId('welcome')).toBeOnTheScreen();

  picker.bytes = Buffer.from(`\uFEFF${sharedFiles.at(-1).text.replaceAll('\n', '\r\n')}`);
  await app.tap('open-settings');
  await app.tap('backup-restore');
  expect(alertsShown().at(-1)).toBe('Restore 5000 tasks?');
  await answerAlert('Restore');
  expect(app.device.storedRows()).toEqual(rows);
});

test.each([
  [Buffer.from('title,due\nEssay,Friday'), /not a backup: it isn’t JSON/],
  [Buffer.from(JSON.stringify({ format: 1, tasks: [row('Café')] }), 'latin1'), /save it as UTF-8/],
  [Buffer.from('{"todos":[]}'), /not a backup from this app/],
  [Buffer.from('{"format":2,"tasks":[]}'), /newer format/],
  [{ length: 200 * 1024 * 1024 + 1 }, /up to 200 MB/],
  [
    Buffer.from(JSON.stringify({ format: 1, tasks: [row('Fine'), row('Bad', 'soon')] })),
    /Task 2 .* “quadrant”/,
  ],
])('a bad backup is refused by its cause (%#)', async (bytes, message) => {
  const app = await launchApp({ rows: rowsIn('do', 'A') });
  picker.bytes = bytes;
  await app.tap('open-settings');
  await app.tap('backup-restore');
  expect(app.getByTestId('backup-outcome')).toHaveTextContent(message);
  expect(app.device.storedRows()).toHaveLength(1);
});

test('where sync cannot run, its screen says what it needs', async () => {
  const app = await launchApp();
  await app.tap('open-settings');
  await app.tap('open-sync');
  expect(app.getByText('Sync needs the installed app')).toBeOnTheScreen();
});
