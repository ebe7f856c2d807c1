import { fingerOn, pointOn } from './finger';

/** Goes through every screen of an app that holds the showcase, and calls `visit(name)` on each. */
export async function tourScreens(page, visit) {
  const tap = (id) => page.getByTestId(id).filter({ visible: true }).first().tap();
  const press = (name) => page.getByRole('button', { name, exact: true }).tap();
  const back = () => page.keyboard.press('Escape');
  const finger = await fingerOn(page);
  const chemistry = page.getByTestId('card-Chemistry revision chapter 4');

  await chemistry.waitFor();
  await visit('matrix');

  await finger.lift(await pointOn(chemistry, 0.5, 0.2));
  await finger.up();
  await page.getByRole('dialog').waitFor();
  await visit('card-menu');
  await back();

  await tap('open-add');
  await page.getByTestId('title-input').fill('Pay rent tomorrow');
  await tap('suggest');
  await page.getByRole('checkbox', { name: 'Tomorrow' }).tap();
  await visit('quick-add');
  await back();
  await visit('confirmation');
  await tap('confirm');

  await tap('open-search');
  await page.getByTestId('search-input').fill('book');
  await visit('search');
  await back();

  await page.getByTestId('card-Submit essay').getByRole('button').tap();
  await page.getByTestId('notes-input').waitFor();
  await visit('task');
  await back();

  await tap('open-today');
  await visit('today');
  await tap('plan-day');
  await visit('planner');
  await back();
  await back();

  await tap('open-assistant');
  await page.getByTestId('assistant-input').fill('Pay rent tomorrow');
  await press('Where does this task go?');
  await visit('assistant');
  await press('Plan my day');
  await visit('assistant-plan');
  await back();

  await tap('open-completed');
  await visit('completed');
  await back();

  await tap('open-settings');
  await visit('settings');
  await page.getByTestId('erase').scrollIntoViewIfNeeded();
  await visit('settings-end');
  await tap('open-sync');
  await visit('sync');
  await back();
  await back();

  await tap('header-schedule');
  await chemistry.getByTestId('promote').tap();
  await visit('enlarged');
  await tap('select');
  await tap('check');
  await visit('selection');
  await tap('move-selected');
  await visit('move-selection');
}
