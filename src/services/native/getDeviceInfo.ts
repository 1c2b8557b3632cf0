import {PixelRatio} from 'react-native';
import {getLocales} from 'react-native-localize';

import type {DeviceInfo} from '../platform';

export function getDeviceInfo(): DeviceInfo {
  const [preferredLocale] = getLocales();
  return {
    language: preferredLocale?.languageCode === 'ko' ? 'ko' : 'en',
    systemFontScale: PixelRatio.getFontScale(),
  };
}
