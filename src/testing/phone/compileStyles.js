const { execFileSync } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');
const { serialize } = require('node:v8');

const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

/** What nativewind's Metro plug-in makes of global.css for each phone. JSON would lose its undefined values. */
module.exports = () => {
  mkdirSync('.cache', { recursive: true });
  for (const platform of ['ios', 'android']) {
    const env = { ...process.env, NATIVEWIND_OS: platform, BROWSERSLIST: 'last 1 version', BROWSERSLIST_ENV: 'native' };
    const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'], {
      env,
      stdio: 'pipe',
    });
    const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
    writeFileSync(`.cache/styles-${platform}`, serialize(styles));
  }
};
