import {parseEnv} from 'node:util';

import {readText} from '../../scripts/repository';
import {findMatches} from './projectFiles';

const CONFIG_FILES = ['config/debug.env', 'config/release.env'];

// Without an existing file of its own, react-native-config reads the server's .env.
test.each(['android/app/build.gradle', 'ios/Podfile'])(
  '%s gives each build type a configuration file',
  buildFile => {
    expect(findMatches(readText(buildFile), /['"](\S*\.env)['"]/g)).toEqual(
      CONFIG_FILES,
    );
  },
);

test.each(CONFIG_FILES)('%s defines only API_URL', configFile => {
  expect(Object.keys(parseEnv(readText(configFile)))).toEqual(['API_URL']);
});
