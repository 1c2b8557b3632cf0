// A Jest transformer that does for global.css what NativeWind's Metro plugin does for the phone.
const {execFileSync} = require('node:child_process');
const {createHash} = require('node:crypto');
const {readFileSync, readdirSync} = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');

/** Lists the files that decide which classes Tailwind generates, and their values. */
function listInputPaths() {
  const sourcePaths = readdirSync(path.join(ROOT_DIRECTORY, 'src'), {
    recursive: true,
  })
    .filter(name => name.endsWith('.tsx') || name.startsWith('theme/'))
    .map(name => path.join('src', name));
  return [
    ...sourcePaths,
    'App.tsx',
    'global.css',
    'tailwind.config.js',
    'package-lock.json',
    __filename,
  ];
}

module.exports = {
  getCacheKey() {
    const hash = createHash('sha256');
    for (const inputPath of listInputPaths()) {
      hash.update(readFileSync(path.resolve(ROOT_DIRECTORY, inputPath)));
    }
    return hash.digest('hex');
  },

  process(_source, cssPath) {
    const {
      cssToReactNativeRuntime,
    } = require('react-native-css-interop/css-to-rn');
    const css = execFileSync(
      process.execPath,
      [require.resolve('tailwindcss/lib/cli'), '--input', cssPath],
      {
        cwd: ROOT_DIRECTORY,
        env: {...process.env, NATIVEWIND_OS: 'ios'},
        stdio: 'pipe',
      },
    );
    const styles = cssToReactNativeRuntime(css, {inlineRem: 16});
    // Under NODE_ENV=test, css-interop leaves the registration of React Native's components to the test set-up.
    return {
      code: `
        require('react-native-css-interop/dist/runtime/components');
        require('react-native-css-interop/dist/runtime/native/styles').injectData(${JSON.stringify(styles)});`,
    };
  },
};
