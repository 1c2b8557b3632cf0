import {createSampleBackend} from '../../dev/standIns/backend/createSampleBackend';
import {createWalkSimulator} from '../../dev/standIns/createWalkSimulator';
import {createPhoneState} from '../../dev/standIns/phoneState';
import {FIX_INTERVAL_MS} from '../../dev/standIns/simulatedSensors';
import {interceptRequests, respondWithJson} from '../fakes/fakeNetwork';
import {globalClock} from '../fakes/globalClock';
import {installPhone} from './installPhone';

/** Answers the app's HTTP requests from the sample map. */
function serveSampleMap() {
  const backend = createSampleBackend('en');
  const routes = [];

  async function getReply({url, body}) {
    const {pathname, searchParams} = new URL(url);
    if (pathname === '/routes') {
      routes.push(await backend.fetchRoute(JSON.parse(body)));
      return routes.at(-1);
    }
    return pathname === '/places/search'
      ? backend.searchPlaces({text: searchParams.get('q'), position: null})
      : [];
  }

  const requests = interceptRequests(async request =>
    respondWithJson(200, await getReply(request))(request),
  );
  return {requests, routes};
}

/** Runs `entryPath` on a phone whose GPS follows `walker`, and renders the component that it registers. */
export async function launchApp(os, entryPath) {
  const phone = await installPhone(os);
  const server = serveSampleMap();
  const walkerState = createPhoneState({});
  const walker = createWalkSimulator(walkerState, globalClock);

  const {AppRegistry} = require('react-native');
  const {createElement} = require('react');
  const testing = require('@testing-library/react-native/pure');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require(entryPath);
  const [[appName, getComponent]] = registerComponent.mock.calls;
  const screen = testing.render(createElement(getComponent()));

  async function advanceSeconds(secondCount) {
    for (let second = 0; second < secondCount; second++) {
      await testing.act(async () => {
        const {position, accuracyM, courseDeg, speedMps} = walkerState.get();
        phone.location.deliverFix({
          latitude: position.lat,
          longitude: position.lon,
          accuracy: accuracyM,
          heading: courseDeg ?? -1,
          speed: speedMps,
        });
        await jest.advanceTimersByTimeAsync(FIX_INTERVAL_MS);
      });
    }
  }

  async function pressControl(label) {
    // On Android, the text inside a control repeats its label.
    const [control] = screen.getAllByLabelText(label);
    testing.fireEvent.press(control);
    await advanceSeconds(2);
  }

  await advanceSeconds(2);

  return {
    ...server,
    appName,
    phone,
    walker,
    advanceSeconds,
    unmount: screen.unmount,
    setAppState: appState =>
      testing.act(() => phone.system.setAppState(appState)),
    async startGuidance(placeName) {
      await pressControl(/^Search/);
      testing.fireEvent.changeText(
        screen.UNSAFE_getByType('TextInput'),
        placeName,
      );
      await advanceSeconds(2);
      await pressControl(new RegExp(`^${placeName},`));
      await pressControl(/^Go here/);
      await pressControl(/^Start/);
    },
  };
}
