import { execFileSync } from 'node:child_process';
import { StyleSheet } from 'react-native-css-interop';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';

/** Has class names become the styles that they are on Android. Otherwise they become none in Jest. */
export function registerPhoneStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'src/theme/global.css'],
    {
      env: { ...process.env, NATIVEWIND_OS: 'android' },
      stdio: 'pipe',
    },
  );
  StyleSheet.registerCompiled(cssToReactNativeRuntime(css, { inlineRem: 16 }));
  jest.requireActual('react-native-css-interop/dist/runtime/components');
}
