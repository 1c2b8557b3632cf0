import {setWorkerUrl} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';

import type {MapRenderer} from '@/map/MapRenderer';

import {PreviewBaseMap} from './PreviewBaseMap';

/** `tileUrlTemplate` must be absolute, because a worker resolves it. */
export function createPreviewMapRenderer(tileUrlTemplate: string): MapRenderer {
  setWorkerUrl(workerUrl);
  return {tileUrlTemplate, BaseMap: PreviewBaseMap};
}
