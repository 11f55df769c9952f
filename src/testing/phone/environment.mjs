import PhoneEnvironment from 'react-native/jest/react-native-env.js';

// With no system font, every machine measures alike.
process.env.DISABLE_SYSTEM_FONTS_LOAD = '1';

/** Hands in the libraries that cannot load inside Jest's sandbox. */
export default class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    const [yoga, canvas, linebreak] = await Promise.all(
      ['yoga-layout', '@napi-rs/canvas', 'linebreak'].map((name) => import(name)),
    );
    this.global.outsideSandbox = { yoga, canvas, linebreak };
  }
}
