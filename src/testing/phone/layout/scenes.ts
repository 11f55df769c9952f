import { jest } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

import { CATEGORY_COLOURS } from '@/constants/theme';
import { eraseThisDevice } from '@/src/actions/erase';
import type { FarmRecords } from '@/src/backup/backupFormat';
import { dayTitle, monthTitle } from '@/src/i18n/dates';
import { translator } from '@/src/i18n/translate';
import { savePreferences } from '@/src/preferences/preferences';
import { journal } from '@/src/records/deviceJournal';
import type { Entry } from '@/src/rules/records';
import { halt } from '@/src/shell/start';

import { category, everyDay, exemption, IN_YARD, location, MEADOW, stay, stayedIn, YARD } from '../../fixtures';
import { findControl, pressControl } from '../thumb';

export const SCENE_TIME = '2027-09-20T08:00:00Z';

const NAMES = {
  de: [
    'Milchkühe',
    'Galtkühe',
    'Aufzuchtrinder',
    'Kälber bis 160 Tage',
    'Mutterschafe',
    'Ziegen',
    'Hausweide',
    'Laufhof',
    'Obere Bergmatte',
  ],
  fr: [
    'Vaches laitières',
    'Vaches taries',
    'Génisses',
    'Veaux jusqu’à 160 jours',
    'Brebis allaitantes',
    'Chèvres',
    'Pré du bas',
    'Aire d’exercice',
    'Estivage du Chasseral',
  ],
};

export type SceneLanguage = keyof typeof NAMES;

/** Six groups with something of everything: a gap, a stay, rain, a contradiction, a new journal and tethered goats. */
export function sceneFarm(language: SceneLanguage): Partial<FarmRecords> {
  const [cows, dry, heifers, calves, sheep, goats, meadow, yard, alp] = NAMES[language];
  const days = (categoryId: string, first: string, last: string, more = {}): Entry[] =>
    everyDay(`2027-${first}`, `2027-${last}`, { categoryId, ...more });
  return {
    categories: [
      category('cows', cows, { headCount: 24, createdAt: '2026-12-12T06:00:00.000Z' }),
      category('dry', dry, { colour: CATEGORY_COLOURS.blue }),
      category('heifers', heifers, { colour: CATEGORY_COLOURS.orange }),
      category('calves', calves, { colour: CATEGORY_COLOURS.purple, createdAt: '2027-09-17T06:00:00.000Z' }),
      category('sheep', sheep, { colour: CATEGORY_COLOURS.teal, species: 'sheep' }),
      category('goats', goats, {
        colour: CATEGORY_COLOURS.pink,
        species: 'goats',
        tethered: true,
        minimums: { 2016: 'none' },
      }),
    ],
    locations: [location(MEADOW.id, meadow), { ...YARD, name: yard }, location('alp', alp, { type: 'alpine_pasture' })],
    stays: [stay('2027-08-01', '2027-09-05', { categoryId: 'heifers', locationId: 'alp' })],
    exemptions: [exemption('not_on_farm', '2027-09-01', '2027-09-03', 'sheep')],
    stayedIn: [stayedIn('2027-09-02')],
    entries: [
      ...days('cows', '09-03', '09-19', { note: alp }),
      ...days('dry', '08-01', '09-12'),
      ...days('heifers', '08-01', '09-05', { locationId: 'alp' }),
      ...days('calves', '09-17', '09-18', { ...IN_YARD, reason: 'heavy_rain' }),
      ...days('sheep', '08-01', '09-19'),
      ...days('goats', '08-20', '09-07'),
    ],
  };
}

type Step = () => Promise<unknown>;

/** Every screen and dialog, each with the steps that lead there from the one before. */
export function scenesIn(language: SceneLanguage): [name: string, ...steps: Step[]][] {
  const t = translator(language);
  const [cows, , heifers, , sheep, , meadow, , alp] = NAMES[language];
  const beginning = (text: string): RegExp =>
    new RegExp(`^${text.replace(/[.*+?()[\]]/g, '\\$&').replace(/\s/g, '\\s')}`);
  const tap =
    (name: string | RegExp, role = 'button'): Step =>
    () =>
      pressControl(role, name);
  const open = (text: string): Step => tap(beginning(text));
  const [cancel, back] = [tap(t('common.cancel')), tap(t('common.back'))];
  const pickExport: Step = async () => {
    const [uri] = jest.mocked(shareAsync).mock.lastCall ?? [];
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets: [{ uri: String(uri), name: '', lastModified: 0 }] });
  };
  return [
    ['dashboard'],
    ['notices', tap(beginning(t('notice.more', { count: '\\d' })))],
    ['question-to-check', open(t('notice.toCheck', { name: sheep }))],
    ['absence', tap(t('doubt.openAbsence'))],
    ['catch-up', back, tap(t('catchUp.title'))],
    ['catch-up-filled', tap(t('catchUp.asUsual')), open(t('catchUp.places')), open(dayTitle(language, '2027-09-14'))],
    ['question-discard', back],
    ['question-end-stay', tap(t('form.discard')), tap(t('stay.end'))],
    ['question-long-stay', cancel, tap(t('stay.confirm'))],
    ['day', cancel, tap(t('day.title'))],
    ['dialog-place', open(t('day.changePlace', { place: meadow, name: cows }))],
    ['location-new', tap(t('location.add'))],
    ['toast', back, back, open(`${cows} →`)],
    ['entry', tap(t('common.undo')), tap(t('tab.log'), 'tab'), tap(heifers, 'checkbox')],
    ['question-elsewhere', tap(t('common.save'))],
    [
      'entry-several-days',
      cancel,
      async () => fireEvent(screen.getByLabelText(t('entry.severalDays')), 'valueChange', true),
    ],
    ['exemption-new', tap(t('exemption.add'))],
    ['timeline', back, tap(t('tab.timeline'), 'tab')],
    ['dialog-month', open(monthTitle(language, '2027-09'))],
    ['question-day', cancel, open(`${cows}, 02.09`)],
    ['entry-edit', cancel, open(`${cows}, 03.09`)],
    ['timeline-select', back, tap(t('select.start')), open(`${cows}, 05.09`), open(`${cows}, 11.09`)],
    ['dialog-range', tap(t('select.more'))],
    ['dialog-log', cancel, tap(t('select.log')), tap(alp, 'radio')],
    ['dialog-change', cancel, tap(t('select.change')), tap(alp, 'radio')],
    ['dialog-exempt', cancel, tap(t('select.exempt')), tap(t('ground.order'), 'radio')],
    ['question-delete', cancel, tap(t('common.delete'))],
    ['timeline-calendar', cancel, tap(t('common.done')), tap(cows, 'radio')],
    ['categories', tap(t('tab.herd'), 'tab')],
    ['category-new', tap(t('category.add'))],
    ['category', back, open(heifers)],
    ['question-merge', tap(t('merge.into'))],
    ['stay', cancel, open(alp)],
    ['locations', back, back, tap(t('location.list'), 'tab')],
    ['location', open(alp)],
    ['settings', back, tap(t('tab.settings'), 'tab')],
    ['dialog-account', tap(t('sync.enter'))],
    [
      'dialog-import',
      cancel,
      open(t('backup.export')),
      pickExport,
      open(t('backup.import')),
      () => findControl('button', t('backup.confirm')),
    ],
    ['dialog-delete-all', cancel, tap(t('erase.title'))],
    ['farm', cancel, open(t('farm.title'))],
    ['reports', back, open(t('report.title'))],
    [
      'paywall',
      back,
      () => act(() => journal.run((draft) => draft.edit('premium', { id: 'premium', active: false }))),
      open(t('paywall.title')),
    ],
    ['onboarding', back, () => act(eraseThisDevice), () => act(() => savePreferences({ language }))],
    ['onboarding-records', tap(t('onboarding.hasRecords'))],
    ['not-found', async () => act(() => router.push('/nowhere' as '/'))],
    ['error', async () => act(() => halt(new Error('SQLITE_CORRUPT: database disk image is malformed')))],
  ];
}
