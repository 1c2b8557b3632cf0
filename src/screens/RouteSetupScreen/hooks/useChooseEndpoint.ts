import {useNavigation} from '@react-navigation/native';

import type {EndpointRole} from '@/navigation/routes';

import {type Endpoints, getEndpointPosition} from '../Endpoint';

/** Returns a function that opens the place picker. A search for the destination is biased to a chosen start. */
export function useChooseEndpoint({
  start,
}: Endpoints): (role: EndpointRole) => void {
  const navigation = useNavigation();
  return role => {
    const position =
      role === 'destination' && start ? getEndpointPosition(start) : undefined;
    navigation.navigate('RoutePlacePicker', {
      role,
      biasPosition: position && {lat: position.lat, lon: position.lon},
    });
  };
}
