import {Map as MapLibreMap} from 'maplibre-gl';
import {type ReactElement, useEffect, useEffectEvent, useRef} from 'react';

import type {BaseMapProps} from '@/map/MapRenderer';

/** `aria-busy` is true until the tiles are drawn, so that a screenshot can wait for them. */
export function PreviewBaseMap({mapStyle, camera}: BaseMapProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const getCamera = useEffectEvent(() => camera);

  useEffect(() => {
    const container = containerRef.current!;
    const map = new MapLibreMap({
      container,
      style: mapStyle,
      ...getCamera(),
      interactive: false,
      attributionControl: false,
    });
    container.ariaBusy = 'true';
    map.on('movestart', () => (container.ariaBusy = 'true'));
    map.on('idle', () => (container.ariaBusy = 'false'));
    mapRef.current = map;
    return () => map.remove();
  }, [mapStyle]);

  useEffect(() => {
    mapRef.current?.jumpTo(camera);
  }, [camera]);

  return (
    <div
      ref={containerRef}
      data-testid="base-map"
      style={{position: 'absolute', inset: 0}}
    />
  );
}
