import {screen} from '@testing-library/react-native';

import {type RenderAppOptions, type RenderedApp, renderApp} from '../renderApp';

/** Around is the costliest screen to render, and its rows have their own tests. */
export function launchApp(
  options: RenderAppOptions = {},
): Promise<RenderedApp> {
  return renderApp({...options, backend: {fetchNearbyPlaces: async () => []}});
}

export function getSpeech(app: RenderedApp): string {
  return app.log.getTexts('speech').join(' ');
}

export function expectHeader(name: string | RegExp): void {
  expect(screen.getByRole('header', {name})).toBeVisible();
}
