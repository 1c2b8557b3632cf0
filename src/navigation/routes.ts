import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Coordinates, Place, Route} from '@gilnoon/domain';

export type TabParamList = {
  Around: undefined;
  Search: undefined;
  Saved: undefined;
  Settings: undefined;
};

export type EndpointRole = 'start' | 'destination';

export type RootStackParamList = {
  PermissionGate: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PlaceInfo: {place: Place};
  /** Without `start`, the route begins at the current location. */
  RouteSetup: {start?: Place; destination?: Place};
  /** Without `biasPosition`, its search is biased to the current location. */
  RoutePlacePicker: {role: EndpointRole; biasPosition?: Coordinates};
  RouteSteps: {route: Route};
  Guidance: undefined;
  ServiceAreas: undefined;
  VibrationPatterns: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  // React Navigation types `useNavigation()` through this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
