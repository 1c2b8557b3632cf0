import type {Locator} from 'playwright-core';

import type {PhoneDriver} from '../PhoneDriver';
import type {ScreenStates} from '../ScreenState';

const LIBRARY = 'Gangnam Library';

async function showSavedPlaces(phone: PhoneDriver): Promise<void> {
  for (const name of [LIBRARY, 'Zelkova Coffee', 'Spring Pharmacy']) {
    await phone.openPlace(name);
    await phone.press(phone.t('place:save'));
    await phone.getByLabel(phone.t('place:unsave')).waitFor();
    await phone.press(phone.t('back'));
  }
  await phone.openTab('Saved');
  await phone
    .getByLabel(phone.t('saved:goTo', {name: phone.getPlaceName(LIBRARY)}))
    .waitFor();
}

function getLibraryRowLabel(phone: PhoneDriver): RegExp {
  return new RegExp(`^${phone.getPlaceName(LIBRARY)},`);
}

async function openRenameSheet(phone: PhoneDriver): Promise<void> {
  await showSavedPlaces(phone);
  await phone.press(getLibraryRowLabel(phone));
  await phone.waitForText(phone.t('saved:saveName'));
}

function getDeleteButton(phone: PhoneDriver): Locator {
  return phone.getByLabel(
    phone.t('saved:deleteNamed', {name: phone.getPlaceName(LIBRARY)}),
  );
}

async function swipeLibraryRow(phone: PhoneDriver): Promise<void> {
  await showSavedPlaces(phone);
  const row = await phone.getByLabel(getLibraryRowLabel(phone)).boundingBox();
  const {mouse} = phone.page;
  const y = row!.y + row!.height / 2;
  // The drag starts in the margin: a browser would turn a drag that stays on the row into a click.
  await mouse.move(382, y);
  await mouse.down();
  await mouse.move(200, y, {steps: 8});
  await mouse.up();
  await getDeleteButton(phone).click({trial: true});
}

export default {
  empty: {
    async arrange(phone) {
      await phone.openTab('Saved');
      await phone.waitForText(phone.t('saved:empty'));
    },
  },
  list: {arrange: showSavedPlaces},
  swipe: {
    arrange: swipeLibraryRow,
    expectedFindings: ['sideways_overflow', 'clipped_text'],
  },
  rename: {arrange: openRenameSheet},
  renameError: {
    async arrange(phone) {
      await openRenameSheet(phone);
      await phone.typeText('');
      await phone.waitForText(phone.t('saved:nameError', {max: 60}));
    },
  },
  renameUnsaved: {
    async arrange(phone) {
      await openRenameSheet(phone);
      await phone.typeText(phone.language === 'ko' ? '공부방' : 'Study');
      await phone.press(phone.t('close'));
      await phone.waitForText(phone.t('saved:unsavedName'));
    },
  },
  undo: {
    async arrange(phone) {
      await swipeLibraryRow(phone);
      await getDeleteButton(phone).click();
      await phone.waitForText(phone.t('saved:undo'));
    },
  },
} satisfies ScreenStates;
