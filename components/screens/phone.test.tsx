import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { selectionAsync } from 'expo-haptics';
import { phone } from 'expo-notifications';
import { printToFileAsync } from 'expo-print';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { keychain } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { sqlite } from 'expo-sqlite';
import { AccessibilityInfo, DeviceEventEmitter, KeyboardAvoidingView, Modal, Platform } from 'react-native';

import app from '@/app.json';
import { eraseThisDevice } from '@/src/actions/erase';
import { reportFailedWrite } from '@/src/feedback/failures';
import { ask } from '@/src/feedback/questions';
import { FORMAT } from '@/src/protocol/format';
import { journal } from '@/src/records/deviceJournal';
import { queries } from '@/src/shell/queries';
import { http } from '@/src/sync/httpApi';
import { everyDay } from '@/src/testing/fixtures';
import { MemoryServer } from '@/src/testing/memoryServer';
import { findControl, openApp, PHONE_PATIENCE, pressControl } from '@/src/testing/phone/thumb';
import { allEntries } from '@/src/testing/testDevice';

const tap = (name) => pressControl('button', name);
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label, {}, PHONE_PATIENCE), text);
const sees = async (text) => expect(await screen.findByText(text, {}, PHONE_PATIENCE)).toBeTruthy();
const soon = (check) => waitFor(check, PHONE_PATIENCE);

async function pick(label, instant) {
  await tap(label);
  const { props } = screen.UNSAFE_getByType('DateTimePicker');
  act(() => props.onChange({ type: 'set' }, new Date(instant)));
  if (Platform.OS === 'ios') await tap('Done');
  return props;
}

beforeEach(async () => {
  await eraseThisDevice();
  Object.assign(phone, { answer: 'granted', status: 'undetermined' });
  jest.clearAllMocks();
});

afterEach(() => queries.clear());

test('from Onboarding to the first outing, with the date and time picked', async () => {
  await openApp('2027-07-02T07:00:00Z');
  await type('Farm name', 'Sonnenhof');
  await tap('Continue');
  await tap('Add your first animal category');
  await type('Name', 'Dairy cows');
  expect(phone.status).toBe('undetermined');
  await tap('Save');
  await findControl('button', 'Dairy cows: 0 of 26 days, On track, 30 days left in July');
  await soon(() => expect(phone.status).toBe('granted'));

  await pressControl('tab', 'Log an outing');
  await tap('Add location');
  await type('Name', 'Lower meadow');
  await pressControl('radio', 'Valley pasture');
  await type('Altitude (m)', '620');
  await tap('Save');
  const { maximumDate, timeZoneName } = await pick('Date', '2027-07-01T00:00:00');
  // Android reads the limit, and gives the day, in the device's zone.
  expect([maximumDate.getDate(), timeZoneName]).toEqual([2, undefined]);
  await pick('Start', '2000-01-01T07:30:00Z');
  await act(() => jest.advanceTimersByTimeAsync(500));
  await tap('Save');
  await findControl('button', 'Dairy cows: 1 of 26 days, On track, 30 days left in July');
  expect(
    JSON.parse(sqlite.prepare("SELECT body FROM documents WHERE key = 'entries/2027-07'").pluck().get()),
  ).toMatchObject([{ date: '2027-07-01', start: '07:30' }]);
});

test('a quick action ticks, puts off the warning, and can be undone', async () => {
  phone.status = 'granted';
  await openApp('2027-06-11T08:00:00Z', { entries: everyDay('2027-06-01', '2027-06-10') });
  const firstWarning = () =>
    [...phone.scheduled.values()].sort((one, other) => one.trigger.date - other.trigger.date)[0];
  await soon(() =>
    expect(firstWarning()).toMatchObject({
      content: { body: "This month's minimum is at risk: Dairy cows" },
      trigger: { type: 'date', date: Date.parse('2027-06-12T05:00:00Z') },
    }),
  );
  await tap('Dairy cows → Lower meadow, now');
  await findControl('button', /^Dairy cows: 11 of 26/);
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  await soon(() => expect(firstWarning().trigger.date).toBe(Date.parse('2027-06-13T05:00:00Z')));
  await tap('Undo');
  await findControl('button', /^Dairy cows: 10 of 26/);
});

test('reminders follow Settings, a refusal is shown, and a tapped one opens the Dashboard', async () => {
  phone.status = 'granted';
  await openApp('2027-06-11T08:00:00Z', { entries: everyDay('2027-06-01', '2027-06-10') });
  await pressControl('tab', 'Settings');
  await pick('Reminder time', '2000-01-01T18:30:00Z');
  await sees(/from 18:30/);
  await soon(() =>
    expect(phone.scheduled.get('at-risk-2027-06-12')?.trigger.date).toBe(Date.parse('2027-06-12T16:30:00Z')),
  );
  const flip = async (value) => fireEvent(await screen.findByLabelText('Warning notifications'), 'valueChange', value);
  await flip(false);
  await soon(() => expect(phone.scheduled.size).toBe(0));
  Object.assign(phone, { status: 'undetermined', answer: 'denied' });
  await flip(true);
  await sees(/are not allowed/);
  act(() => phone.open());
  await soon(() => expect(screen).toHavePathname('/'));
});

test('a Timeline cell opens its entry, which can be deleted', async () => {
  await openApp('2027-07-20T08:00:00Z', { entries: everyDay('2027-07-01', '2027-07-02') });
  await pressControl('tab', 'Timeline');
  await tap('Dairy cows, 02.07.2027: Pasture');
  await tap('Delete entry');
  await findControl('button', 'Dairy cows, 02.07.2027: No outing');
  await tap('Previous month');
  await sees('No outings recorded');
});

test('the report is printed on A4 and handed to the share sheet, and a failure is shown', async () => {
  await openApp('2027-07-20T08:00:00Z', { entries: everyDay('2027-07-01', '2027-07-14') });
  await tap(/Reports/);
  await sees('May 2027');
  for (const times of [1, 2]) {
    await tap('Generate PDF');
    await soon(() => expect(shareAsync).toHaveBeenCalledTimes(times));
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842 }));
  const [uri, options] = shareAsync.mock.calls[1];
  expect([uri.split('/').pop(), options.mimeType]).toEqual([
    'Outing-journal-Sonnenhof-July-2026-July-2027.pdf',
    'application/pdf',
  ]);
  expect(Buffer.from(await new File(uri).bytes()).toString()).toContain('July 2027');

  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  printToFileAsync.mockRejectedValueOnce(new Error('No printer service'));
  await tap('Generate PDF');
  await sees(/could not be read, written or shared/);
  await act(() => jest.advanceTimersByTimeAsync(500));
  await tap('Close');
});

test('a shared backup comes back through the picker after "Delete all data", and a cancelled picker does nothing', async () => {
  phone.status = 'granted';
  const entries = everyDay('2027-07-01', '2027-07-16');
  await openApp('2027-07-20T08:00:00Z', { entries });
  await pressControl('tab', 'Settings');
  await tap(/Export all data/);
  await soon(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/pasture-backup-2027-07-20\.zip$/),
      expect.objectContaining({ mimeType: 'application/zip' }),
    ),
  );
  const shared = new File(shareAsync.mock.calls[0][0]);
  const kept = new File(shared, '../../kept.zip');
  kept.write(await shared.bytes());

  await soon(() => expect(phone.scheduled.size).toBeGreaterThan(0));
  await tap(/Delete all data/);
  await type('Farm name', 'sonnenhof ');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete all data' }).at(-1));
  await findControl('button', 'Continue');
  await soon(() => expect([phone.scheduled.size, shared.exists]).toEqual([0, false]));

  await type('Farm name', 'New');
  await tap('Continue');
  await pressControl('tab', 'Settings');
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await tap(/Import a backup/);
  await act(async () => undefined);
  expect(screen.queryByText(/Nothing was imported|New records|went wrong/)).toBeNull();
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: kept.uri, name: 'kept.zip' }] });
  await tap(/Import a backup/);
  await tap('Import');
  await sees('19 records imported');
  expect(await allEntries(journal)).toEqual(entries);
});

test('an account keeps its code in the secure store, and the queue is sent', async () => {
  const server = new MemoryServer();
  jest.spyOn(http, 'request').mockImplementation(async ({ url, data: body, params, headers }) => {
    const data = body && JSON.parse(body);
    const token = headers.Authorization?.split(' ')[1];
    if (url === '/auth/session') return { status: 200, data: { token: await server.session(data.mode, data.secret) } };
    return {
      status: 200,
      headers: { 'pasture-format': String(FORMAT) },
      data: await (data ? server.push(token, data.records) : server.pull(token, params.since)),
    };
  });
  const push = jest.spyOn(server, 'push');
  await openApp('2027-07-20T08:00:00Z', { entries: everyDay('2027-07-01', '2027-07-03') });
  await pressControl('tab', 'Settings');
  await tap(/Create sync account/);
  await type('Server address', 'http://localhost:8080');
  fireEvent.press(screen.getAllByRole('button', { name: 'Create sync account' }).at(-1));
  await sees('20.07.2027 10:00');
  await sees(keychain.get('sync-code'));
  expect(push.mock.calls.flatMap(([, records]) => records)).toHaveLength(12);
});

test('a full phone is told so, and saves again once there is room', async () => {
  await openApp('2027-07-20T08:00:00Z', { entries: everyDay('2027-07-01', '2027-07-03') });
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const logLongNotes = () =>
    journal.run((draft) =>
      everyDay('2027-01-01', '2027-06-30', { note: 'x'.repeat(500) }).forEach((one) => draft.edit('entry', one)),
    );
  sqlite.pragma('max_page_count = 1');
  await act(() => logLongNotes().catch(reportFailedWrite));
  await sees(/storage is full/);
  await tap('Close');
  sqlite.pragma('max_page_count = 100000');
  await act(logLongNotes);
  expect(await allEntries(journal)).toHaveLength(184);
});

test('a question over a dialog shares its Modal, which may turn with the phone', async () => {
  await openApp('2027-07-20T08:00:00Z', {});
  await pressControl('tab', 'Settings');
  await tap(/Enter a sync code/);
  await type('Sync code', 'ABCD');
  act(() => void ask({ title: 'On top' }));
  await sees('On top');
  expect(screen.UNSAFE_getAllByType(Modal).map(({ props }) => props.supportedOrientations)).toEqual([
    expect.arrayContaining(['landscape']),
  ]);
  await tap('Close');
  expect(screen.getByLabelText('Sync code').props.value).toBe('ABCD');
});

test('an error is spoken, and on Android the keyboard is avoided only while it shows', async () => {
  await openApp('2027-07-20T08:00:00Z');
  await tap('Continue');
  await soon(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(/name/i)),
  );
  const avoids = (event) => {
    act(() => void DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500, height: 300 } }));
    return screen.UNSAFE_getByType(KeyboardAvoidingView).props.enabled;
  };
  expect([avoids('keyboardDidShow'), avoids('keyboardDidHide')]).toEqual([true, Platform.OS === 'ios']);
});

test('the day sheet logs the farm, and a week is deleted from the Timeline', async () => {
  await openApp('2027-07-20T08:00:00Z', { entries: everyDay('2027-07-01', '2027-07-19') });
  await tap('Log the day');
  await findControl('checkbox', /^Dairy cows/);
  await tap('Save');
  await findControl('button', /^Dairy cows: 20 of 26/);
  await pressControl('tab', 'Timeline');
  await tap('Select days');
  for (const day of ['05', '11']) await tap(`Dairy cows, ${day}.07.2027: Pasture`);
  await tap('Delete');
  await sees('Delete 7 entries?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  await sees('7 entries deleted');
});

test('an iPhone backs up the store’s answer along with the records', () => {
  expect(app.expo.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});
