import type {BlockedLocationAccess} from '@/runtime/createLocationAccessMonitor';

import type {ScreenState, ScreenStates} from '../ScreenState';

function createBlockedState(access: BlockedLocationAccess): ScreenState {
  return {
    conditions: {locationAccess: 'undetermined', permissionAnswer: access},
    async arrange(phone) {
      await phone.press(phone.t('permission:continue'));
      await phone.waitForText(phone.t(`permission:${access}.title`));
    },
  };
}

export default {
  firstLaunch: {
    conditions: {locationAccess: 'undetermined'},
    arrange: phone => phone.waitForText(phone.t('permission:tagline')),
  },
  displaySheet: {
    conditions: {locationAccess: 'undetermined'},
    async arrange(phone) {
      await phone.press(phone.t('permission:display'));
      await phone.waitForText(phone.t('settings:preview'));
    },
  },
  denied: createBlockedState('denied'),
  approximate: createBlockedState('approximate'),
  servicesOff: createBlockedState('services_off'),
  grantedOnReturn: {
    conditions: {locationAccess: 'denied'},
    async arrange(phone) {
      await phone.setConditions({
        isForeground: false,
        locationAccess: 'granted',
      });
      await phone.setConditions({isForeground: true});
      await phone.waitForText(phone.getPlaceName('Zelkova Coffee'));
    },
  },
} satisfies ScreenStates;
