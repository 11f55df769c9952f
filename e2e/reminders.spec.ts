import { addDays, zurichDate } from '@/src/rules/calendar';
import { COWS, entry, everyDay, HEIFERS } from '@/src/testing/fixtures';

import { expect, secondTab, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

const AT_RISK = {
  categories: [COWS, HEIFERS],
  entries: [COWS, HEIFERS].flatMap(({ id }) => everyDay('2027-07-06', '2027-07-19', { categoryId: id })),
};

/** The texts of those that show, which it then closes. */
async function takeNotifications(context) {
  const worker = context.serviceWorkers()[0] ?? (await context.waitForEvent('serviceworker'));
  return worker.evaluate(async () => (await registration.getNotifications()).map((one) => (one.close(), one.body)));
}

async function setTime(farmer, time) {
  await farmer.tab('Settings');
  await farmer.field('Reminder time').fill(time);
  await farmer.page.waitForFunction(() => navigator.serviceWorker.controller);
}

test.describe('with notifications allowed', () => {
  test.use({ permissions: ['notifications'] });

  test('two tabs show one reminder at the set time, for those still at risk, and a clock set back repeats none', async ({
    farmer,
    context,
  }) => {
    await farmer.open('2027-07-20T06:00', AT_RISK);
    await setTime(farmer, '18:00');
    await (await secondTab(farmer)).log({ categories: ['Heifers'], date: '2027-07-01', until: '2027-07-05' });
    await farmer.waitUntil('2027-07-20T17:50');
    expect(await takeNotifications(context)).toEqual([]);
    await farmer.waitUntil('2027-07-20T18:01');
    await expect.poll(() => takeNotifications(context)).toEqual(["This month's minimum is at risk: Dairy cows"]);

    await context.clock.setSystemTime(new Date('2027-07-20T17:00+02:00'));
    await farmer.reload();
    await farmer.sees('Warning notifications');
    await farmer.waitUntil('2027-07-20T18:30');
    await farmer.exportAll();
    expect(await takeNotifications(context)).toEqual([]);
  });

  test('a periodic sync shows the reminder with no page open', async ({ farmer, context }) => {
    // The service worker has the machine's clock.
    const today = zurichDate(Date.now());
    const cows = { ...COWS, tethered: true, minimums: { 2016: 'none' } };
    await farmer.open(`${addDays(today, -13)}T12:00`, { categories: [cows], entries: [entry(addDays(today, -14))] });
    await setTime(farmer, '00:00');
    await farmer.exportAll();
    const session = await context.newCDPSession(await context.newPage());
    const registered = new Promise((found) =>
      session.on('ServiceWorker.workerRegistrationUpdated', ({ registrations }) => registrations.forEach(found)),
    );
    await session.send('ServiceWorker.enable');
    const { registrationId } = await registered;
    await farmer.page.close();
    expect(await takeNotifications(context)).toEqual([]);

    await session.send('ServiceWorker.dispatchPeriodicSyncEvent', {
      origin: farmer.url,
      registrationId,
      tag: 'reminders',
    });
    await expect.poll(() => takeNotifications(context)).toEqual([expect.stringContaining('Dairy cows, kept tethered')]);
  });
});

test('permission is asked from a tap, and after a refusal Settings says so and the notices go on', async ({
  farmer,
  context,
}) => {
  await context.addInitScript(() => {
    window.asked = 0;
    Object.defineProperty(Notification, 'permission', { get: () => (window.asked ? 'denied' : 'default') });
    Notification.requestPermission = async () => ((window.asked += 1), 'denied');
  });
  await farmer.open('2027-07-20', AT_RISK, { path: '/settings' });
  await farmer.tap('Allow notifications');
  await farmer.sees('This browser has refused notifications.');
  expect(await farmer.page.evaluate(() => window.asked)).toBe(1);
  await farmer.tab('Dashboard');
  await farmer.sees("This month's minimum is at risk: Dairy cows, Heifers");
});
