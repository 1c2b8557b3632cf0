import {type BackendApi, BackendError} from '@/api/BackendApi';
import {selectNearbyPlaces, sortByDistance} from '@/places/measurePlace';
import {LANGUAGES, type Language, findServiceArea} from '@gilnoon/domain';

import {findNearestPoint} from '../findNearestPoint';
import {createSampleRoute} from './createSampleRoute';
import {findSamplePath} from './findSamplePath';
import {SAMPLE_WAYS, getLocalizedTag, listSegments} from './sampleIndex';
import {listSamplePlaces} from './samplePlaces';

const REVERSE_RADIUS_M = 100;

const STREET_SEGMENTS = SAMPLE_WAYS.filter(
  ({tags}) => tags?.highway && tags.name,
).flatMap(listSegments);

function normalizeText(text: string): string {
  return text.toLowerCase().replace(/\s/g, '');
}

/** The stand-in backend: the sample map's places and shortest paths, with no server. */
export function createSampleBackend(language: Language): BackendApi {
  const places = listSamplePlaces(language);
  const placesInAllLanguages = LANGUAGES.flatMap(listSamplePlaces);

  return {
    async fetchNearbyPlaces({position, category, radiusM}) {
      return selectNearbyPlaces(places, position, radiusM).filter(
        place => place.category === category,
      );
    },

    async searchPlaces({text, position}) {
      const matchingIds = placesInAllLanguages
        .filter(({name}) => normalizeText(name).includes(normalizeText(text)))
        .map(({id}) => id);
      const matches = places.filter(({id}) => matchingIds.includes(id));
      return position ? sortByDistance(matches, position) : matches;
    },

    async reverseGeocode(position) {
      const {segment, point, distanceM} = findNearestPoint(
        position,
        STREET_SEGMENTS,
      );
      const name = getLocalizedTag(segment.tags, 'name', language);
      return {
        street: name && distanceM <= REVERSE_RADIUS_M ? {...point, name} : null,
        landmark:
          selectNearbyPlaces(places, position, REVERSE_RADIUS_M)[0] ?? null,
      };
    },

    async fetchRoute(request) {
      if (
        !findServiceArea(request.start) ||
        !findServiceArea(request.destination)
      ) {
        throw new BackendError(
          'outside_service_area',
          'start or destination is outside the service areas.',
        );
      }
      const legs = findSamplePath(request.start, request.destination);
      if (legs.length === 0) {
        throw new BackendError(
          'no_route',
          'No path connects start and destination.',
        );
      }
      return createSampleRoute(request, legs, language);
    },
  };
}
