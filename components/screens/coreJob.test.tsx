import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, BackHandler, Modal, Platform } from 'react-native';

import { eraseThisDevice } from '@/src/actions/erase';
import { timelineView } from '@/src/actions/timeline';
import { importBackup } from '@/src/backup/mergeBackup';
import { device } from '@/src/records/device';
import { journal } from '@/src/records/deviceJournal';
import { UNREAD } from '@/src/records/snapshot';
import { NOTHING_SELECTED } from '@/src/rules/forms/selection';
import { readToday } from '@/src/shell/clock';
import { queries } from '@/src/shell/queries';
import { start } from '@/src/shell/start';
import { farmWith } from '@/src/testing/fixtures';
import { findControl, letTimePass, openApp, PHONE_PATIENCE, pressControl } from '@/src/testing/phone/thumb';
import { allEntries } from '@/src/testing/testDevice';

const tap = (name) => pressControl('button', name);
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label, {}, PHONE_PATIENCE), text);
const seesCards = async (cows, heifers) => {
  expect(await findControl('button', new RegExp(`^Dairy cows: ${cows} of 26`))).toBeTruthy();
  expect(await findControl('button', new RegExp(`^Heifers: ${heifers} of 26`))).toBeTruthy();
};

async function onJuly(day) {
  jest.spyOn(device, 'now').mockReturnValue(Date.UTC(2027, 6, day, 8));
  await act(async () => readToday());
  await letTimePass(6000);
}

/** All that the app held in memory is gone. */
async function restart() {
  screen.unmount();
  journal.cache = null;
  journal.store.setState(UNREAD, true);
  await start();
  renderRouter('./app');
}

beforeEach(() => eraseThisDevice());
afterEach(() => queries.clear());

test('set up, log by the sheet and the main button, begin and end a stay, catch up, undo, and find it all after a restart', async () => {
  await openApp('2027-07-01T07:00:00Z');
  await type('Farm name', 'Sonnenhof');
  for (const name of ['Continue', 'Add your first animal category', 'Dairy cows', 'Save and add another'])
    await tap(name);
  await screen.findByText('Dairy cows saved', {}, PHONE_PATIENCE);
  for (const name of ['Heifers', 'Save', 'Log the day', 'Add location']) await tap(name);
  await type('Name', 'Lower meadow');
  await pressControl('radio', 'Valley pasture');
  await type('Altitude (m)', '620');
  await tap('Save');
  await pressControl('checkbox', 'Dairy cows: Lower meadow');
  await tap('Save');
  await seesCards(1, 0);

  await pressControl('tab', 'Log an outing');
  for (const name of ['Heifers', 'Dairy cows']) await pressControl('checkbox', name);
  fireEvent(screen.getByLabelText('Until further notice'), 'valueChange', true);
  await tap('Save');
  await seesCards(1, 1);

  await onJuly(2);
  await tap('Same as yesterday');
  await seesCards(2, 2);

  await onJuly(12);
  await tap('End stay');
  await screen.findByText('Saves 10 entries.', {}, PHONE_PATIENCE);
  await tap('End stay');
  await seesCards(2, 12);
  for (const undone of [true, false]) {
    for (const name of ['Add earlier days?', 'As usual', 'Save']) await tap(name);
    await seesCards(11, 12);
    await screen.findByText('9 entries saved', {}, PHONE_PATIENCE);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('9 entries saved · Undo');
    if (undone) await tap('Undo');
    await seesCards(undone ? 2 : 11, 12);
  }

  await restart();
  await seesCards(11, 12);
  expect([(await allEntries(journal)).length, screen.queryByText('End stay')]).toEqual([23, null]);
  expect(screen.queryByText('This phone has your only copy') !== null).toBe(Platform.OS === 'android');
});

test('Back closes the innermost thing first', async () => {
  const listeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.unshift(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  const back = async () => {
    const modal = screen.UNSAFE_queryByType(Modal);
    await act(async () => (modal ? modal.props.onRequestClose() : listeners.some((listener) => listener())));
    await letTimePass(500);
  };
  await openApp('2027-07-20T08:00:00Z');
  await tap('I already have records');
  await back();
  await findControl('button', 'Continue');

  await act(() => journal.run(importBackup(farmWith())));
  await pressControl('tab', 'Log an outing');
  await tap('Add location');
  await back();
  await findControl('heading', 'New entry');

  await pressControl('tab', 'Timeline');
  for (const name of ['Select days', 'Weekdays…']) await tap(name);
  await back();
  expect([screen.UNSAFE_queryByType(Modal), timelineView.getState().selection]).toEqual([null, NOTHING_SELECTED]);
  await back();
  await findControl('button', 'Select days');
});

test('resumed in a new month, the Timeline shows that month', async () => {
  await openApp('2027-06-30T08:00:00Z', {});
  await tap(/^Dairy cows: /);
  await findControl('button', /^June 2027/);
  await onJuly(1);
  expect(await findControl('button', /^July 2027/)).toBeTruthy();
});

test('a screen reader meets no nameless cover, and a date field says its value', async () => {
  await openApp('2027-07-20T08:00:00Z', {});
  await pressControl('tab', 'Log an outing');
  expect(await findControl('button', 'Date')).toHaveAccessibilityValue({ text: '20.07.2027' });
  const covers = screen.root.findAll(
    ({ type: kind, props }) => kind === 'View' && props.onResponderRelease && !props.accessible,
  );
  expect(new Set(covers.map(({ props }) => props.focusable))).toEqual(new Set([false]));
});
