import {useAtomValue} from 'jotai';
import {type ReactElement, useMemo} from 'react';
import {View} from 'react-native';

import {CATEGORY_GLYPHS} from '@/components/icons';
import {listOriginAtom} from '@/places/listOrigin';
import {getMeasuredPoint, getPlaceDistanceM} from '@/places/measurePlace';
import type {Coordinates, Place} from '@gilnoon/domain';

import {HeadingArrow} from './HeadingArrow';
import {MapCanvas} from './MapCanvas';
import {MapPin} from './MapPin';
import {getSurroundingsZoom} from './getSurroundingsZoom';
import {dropOverlapping, projectPosition} from './projection';
import {useHeadingRotation} from './useHeadingRotation';
import {getMarkerBox, useMapLayout} from './useMapLayout';

const MAX_PIN_COUNT = 6;

const HALO_SIZE_IN_PINS = 2.4;

interface SurroundingsSceneProps {
  center: Coordinates;
  /** Nearest first. */
  places: Place[];
}

export function SurroundingsScene({
  center,
  places,
}: SurroundingsSceneProps): ReactElement {
  const layout = useMapLayout();
  const {canvasSize, pinSize} = layout;
  const {canvasAngle, pinAngle} = useHeadingRotation();
  // The list origin moves only after a real move, so GPS noise does not change the zoom.
  const origin = useAtomValue(listOriginAtom) ?? center;
  const zoom = getSurroundingsZoom(
    origin.lat,
    places.map(place => getPlaceDistanceM(place, origin)),
    layout,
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
        <View
          className="rounded-full bg-accent opacity-25"
          style={getMarkerBox(
            {x: 0, y: 0},
            pinSize * HALO_SIZE_IN_PINS,
            canvasSize,
          )}
        />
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
