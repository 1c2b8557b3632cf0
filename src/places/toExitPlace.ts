import type {Entrance, Place} from '@gilnoon/domain';

/** Returns one exit of a station as a place of its own, such as "Gangnam Station Exit 10", to start a route from. */
export function toExitPlace(station: Place, exit: Entrance): Place {
  return {
    ...station,
    id: exit.id,
    name: `${station.name} ${exit.label}`,
    lat: exit.lat,
    lon: exit.lon,
    category: 'other',
    buildingName: null,
    floor: null,
    isUnderground: false,
    entrances: [exit],
  };
}
