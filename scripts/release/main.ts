// Gradle and Xcode run this before a release build.
import {parseArgs} from 'node:util';

import {DEFAULT_TILES_DIRECTORY} from '../../server/src/tiles/writeTiles';
import {reportProblems} from '../reportProblems';
import {findReleaseProblems} from './findReleaseProblems';

const {values} = parseArgs({
  options: {
    platform: {type: 'string'},
    'api-url': {type: 'string', default: ''},
  },
});

reportProblems(
  findReleaseProblems({
    isAndroid: values.platform === 'android',
    apiUrl: values['api-url'],
    mapDirectory: DEFAULT_TILES_DIRECTORY,
    environment: process.env,
  }),
);
