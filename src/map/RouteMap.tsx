import DoorOpen from 'lucide-react-native/icons/door-open';
import MapPinGlyph from 'lucide-react-native/icons/map-pin';
import {type ReactElement, useMemo} from 'react';

import {getHazardGlyph} from '@/components/icons/getHazardGlyph';
import {useSetting} from '@/hooks/useSetting';
import type {Route} from '@gilnoon/domain';

import {MapCanvas} from './MapCanvas';
import {MapFrame} from './MapFrame';
import {MapPin} from './MapPin';
import {getMapRotation} from './MapRotation';
import {RouteLine} from './RouteLine';
import {StartRing} from './StartRing';
import {layOutRoute} from './layOutRoute';
import {useMapLayout} from './useMapLayout';

/** The whole route with its hazards, turned so that it sets out toward 12 o'clock. */
export function RouteMap({route}: {route: Route}): ReactElement | null {
  const [isMapVisible] = useSetting('mapVisible');
  const mapLayout = useMapLayout();
  const {camera, upBearingDeg, linePoints, destinationPoint, hazardPins} =
    useMemo(() => layOutRoute(route, mapLayout), [route, mapLayout]);
  const {canvasAngle, pinAngle} = getMapRotation(upBearingDeg);
  if (!isMapVisible) {
    return null;
  }
  const destinationGlyph =
    route.destination.entranceId === null ? MapPinGlyph : DoorOpen;
  return (
    <MapFrame>
      <MapCanvas camera={camera} angle={canvasAngle}>
        <RouteLine points={linePoints} />
        {hazardPins.map(({step, point}) => (
          <MapPin
            key={step.index}
            isHazard
            point={point}
            glyph={getHazardGlyph(step)}
            angle={pinAngle}
          />
        ))}
        <StartRing point={linePoints[0]} />
        <MapPin
          point={destinationPoint}
          glyph={destinationGlyph}
          angle={pinAngle}
        />
      </MapCanvas>
    </MapFrame>
  );
}
