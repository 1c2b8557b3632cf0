import {useAtomValue} from 'jotai';
import {type ReactElement, useMemo} from 'react';

import {CATEGORY_GLYPHS} from '@/components/icons';
import {listOriginAtom} from '@/places/listOrigin';
import {getMeasuredPoint, getPlaceDistanceM} from '@/places/measurePlace';
import type {Coordinates, Place} from '@gilnoon/domain';

import {HeadingArrow} from './HeadingArrow';
import {MapCanvas} from './MapCanvas';
import {MapPin} from './MapPin';
import {dropOverlapping, getZoom, projectPosition} from './projection';
import {useHeadingRotation} from './useHeadingRotation';
import {useMapLayout} from './useMapLayout';

const MAX_PIN_COUNT = 6;

/** The zoom keeps this many of the nearest places in the frame at every heading, within the limits below. */
const FRAMED_PLACE_COUNT = 3;
const MIN_FRAMED_RADIUS_M = 50;
/** Beyond this, the streets around the walker become too fine to see. */
const MAX_FRAMED_RADIUS_M = 150;

function getFramedRadiusM(places: Place[], origin: Coordinates): number {
  const distancesM = places
    .slice(0, FRAMED_PLACE_COUNT)
    .map(place => getPlaceDistanceM(place, origin));
  return Math.min(
    MAX_FRAMED_RADIUS_M,
    Math.max(MIN_FRAMED_RADIUS_M, ...distancesM),
  );
}

interface SurroundingsSceneProps {
  center: Coordinates;
  /** Nearest first. */
  places: Place[];
}

export function SurroundingsScene({
  center,
  places,
}: SurroundingsSceneProps): ReactElement {
  const {height, pinSize} = useMapLayout();
  const {canvasAngle, pinAngle} = useHeadingRotation();
  // The list origin moves only after a real move, so GPS noise does not change the zoom.
  const origin = useAtomValue(listOriginAtom) ?? center;
  const zoom = getZoom(
    origin.lat,
    getFramedRadiusM(places, origin) / ((height - pinSize) / 2),
  );
  const {lat, lon} = center;
  const camera = useMemo(() => ({center: {lat, lon}, zoom}), [lat, lon, zoom]);
  const pins = dropOverlapping(
    places.map(place => ({
      place,
      point: projectPosition(camera, getMeasuredPoint(place, origin)),
    })),
    pinSize,
  ).slice(0, MAX_PIN_COUNT);

  return (
    <>
      <MapCanvas camera={camera} angle={canvasAngle}>
        {pins.map(({place, point}) => (
          <MapPin
            key={place.id}
            point={point}
            glyph={CATEGORY_GLYPHS[place.category]}
            angle={pinAngle}
          />
        ))}
      </MapCanvas>
      <HeadingArrow />
    </>
  );
}
