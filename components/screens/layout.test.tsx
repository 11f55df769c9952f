import { mkdirSync, writeFileSync } from 'node:fs';

import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { act, screen } from 'expo-router/testing-library';
import { Dimensions, Platform } from 'react-native';

import { eraseThisDevice } from '@/src/actions/erase';
import { savePreferences } from '@/src/preferences/preferences';
import { queries } from '@/src/shell/queries';
import { start } from '@/src/shell/start';
import { faultsOf } from '@/src/testing/phone/layout/faults';
import { layOut, partsOf } from '@/src/testing/phone/layout/layOut';
import { pictureOf } from '@/src/testing/phone/layout/picture';
import { SCENE_TIME, sceneFarm, scenesIn } from '@/src/testing/phone/layout/scenes';
import { letTimePass, openApp } from '@/src/testing/phone/thumb';

const UPRIGHT = Platform.select({
  ios: { width: 390, height: 844, scale: 3, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  android: { width: 360, height: 640, scale: 2, insets: { top: 24, right: 0, bottom: 48, left: 0 } },
});
const SIDEWAYS = Platform.select({
  ios: { width: 844, height: 390, scale: 3, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
  android: { width: 640, height: 360, scale: 2, insets: { top: 24, right: 48, bottom: 0, left: 0 } },
});
const PICTURES = process.env.PICTURES;
// The full set takes twice as long, so `npm test` gives each phone one language.
const LANGUAGES =
  process.env.npm_lifecycle_event === 'test:layout' ? ['de', 'fr'] : Platform.select({ android: ['de'], ios: ['fr'] });

/** Nothing fires onLayout or gives the insets under Jest, so both are fed back until the layout stands still. */
async function settled(handset) {
  act(() => Dimensions.set({ window: handset, screen: handset }));
  for (let [round, last] = [0, '']; round < 10; round += 1) {
    await letTimePass(60);
    const window = layOut([screen.toJSON()].flat(), handset);
    const listening = partsOf(window).filter(({ props }) => props.onLayout || props.onInsetsChange);
    const frames = JSON.stringify(partsOf(window).map(({ frame }) => frame));
    if (frames === last) return window;
    last = frames;
    await act(async () => {
      for (const { props, frame } of listening) {
        props.onInsetsChange?.({ nativeEvent: { insets: handset.insets, frame } });
        props.onLayout?.({ nativeEvent: { layout: frame }, persist: () => undefined });
      }
    });
  }
  throw new Error('The layout does not stand still');
}

beforeEach(() => eraseThisDevice());
afterEach(() => queries.clear());

test.each(LANGUAGES)('no screen or dialog has a layout fault in %s, with text at 1×, 1.3× and 2×', async (language) => {
  await savePreferences({ language, theme: language === 'de' ? 'light' : 'dark' });
  await start();
  await openApp(SCENE_TIME, sceneFarm(language));
  if (PICTURES) mkdirSync(PICTURES, { recursive: true });

  const faults = [];
  for (const [scene, ...steps] of scenesIn(language)) {
    for (const step of steps) {
      await Promise.resolve(step()).catch((error) =>
        Promise.reject(new Error(`${scene}: ${error.message.split('\n')[0]}`)),
      );
      await letTimePass(400);
    }
    const upright = [2, 1.3, 1].map((fontScale) => ({ ...UPRIGHT, fontScale }));
    for (const handset of scene.startsWith('timeline') ? [{ ...SIDEWAYS, fontScale: 1 }, ...upright] : upright) {
      const window = await settled(handset);
      const name = [Platform.OS, language, scene, handset.width, handset.fontScale].join('-');
      faults.push(...faultsOf(window).map((fault) => `${name}: ${fault}`));
      if (PICTURES) writeFileSync(`${PICTURES}/${name}.png`, pictureOf(window, handset));
    }
  }
  expect(faults).toEqual([]);
});
