import {act, fireEvent, screen} from '@testing-library/react-native';

import {TabNavigator} from '@/navigation/TabNavigator';
import type {RootStackParamList} from '@/navigation/routes';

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

/** Opens Route setup without rendering Search and Place detail on the way. */
export async function navigateToRouteSetup(
  params: RootStackParamList['RouteSetup'],
): Promise<void> {
  const {navigation} = screen.UNSAFE_getByType(TabNavigator).props;
  act(() => navigation.navigate('RouteSetup', params));
  await advanceTime(0);
}
