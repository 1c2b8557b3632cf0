import type {PhoneDriver} from '../PhoneDriver';
import type {ScreenStates} from '../ScreenState';

async function searchGangnam(phone: PhoneDriver): Promise<void> {
  await phone.openTab('Search');
  await phone.typeText(phone.language === 'ko' ? '강남' : 'gangnam');
}

async function showResults(phone: PhoneDriver): Promise<void> {
  await searchGangnam(phone);
  await phone.waitForText(phone.getPlaceName('Gangnam Library'));
}

export default {
  idle: {
    async arrange(phone) {
      await phone.openTab('Search');
      await phone.waitForText(phone.t('search:idle'));
    },
  },
  searching: {
    conditions: {backendMode: 'slow'},
    async arrange(phone) {
      await searchGangnam(phone);
      await phone.getByLabel(phone.t('search:searching')).waitFor();
    },
  },
  results: {arrange: showResults},
  noResults: {
    async arrange(phone) {
      await phone.openTab('Search');
      await phone.typeText('qwxz');
      await phone.waitForText(phone.t('search:noResults'));
    },
  },
  unavailable: {
    conditions: {backendMode: 'offline'},
    async arrange(phone) {
      await searchGangnam(phone);
      await phone.waitForText(phone.t('search:unavailable'));
    },
  },
  unavailableOverResults: {
    async arrange(phone) {
      await showResults(phone);
      await phone.setConditions({backendMode: 'offline'});
      await phone.typeText(phone.language === 'ko' ? '강남역' : 'gangnam st');
      await phone.waitForText(phone.t('search:lastResults'));
    },
  },
  noLocation: {conditions: {locationAccess: 'denied'}, arrange: showResults},
} satisfies ScreenStates;
