import {fireEvent, screen} from '@testing-library/react-native';

import {advanceTime, pressControl} from './renderApp';

/** Types `name` into the visible search field and presses its result. */
export async function selectSearchResult(name: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Search for a place'), name);
  await advanceTime(1000);
  await pressControl(new RegExp(`^${name}(,|$)`));
}

export async function openPlace(name: string): Promise<void> {
  await pressControl('Search');
  await selectSearchResult(name);
}

export async function openRouteSetup(name: string): Promise<void> {
  await openPlace(name);
  await pressControl('Go here');
}
