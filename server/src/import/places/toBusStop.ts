import type {Coordinates} from '@gilnoon/domain';

import {toSearchKey} from '../../text/searchKey';
import type {BusStopRow} from '../openData/busStops';
import {
  createPlace,
  createPositionId,
  type ImportedPlace,
} from './ImportedPlace';
import {PROMINENCE} from './classifyTags';
import {CATEGORY_KEYWORDS} from './keywords';
import type {OsmFeature} from './osmFeatures';
import {readName} from './placeNames';

const MEDIAN_SUFFIX = / ?\(중\)$/;
const UNNAMED_BUS_STOP = {ko: '버스 정류장', en: 'Bus stop'};

export function toMappedBusStop(feature: OsmFeature): ImportedPlace {
  const {id, tags} = feature;
  return createBusStop(feature, tags.name, tags['name:en'], {
    id,
    source: 'osm',
    stopNumber: tags.ref ?? null,
    isInRoadMedian: false,
  });
}

export function toOpenDataBusStop(row: BusStopRow): ImportedPlace {
  return createBusStop(row, row.name, undefined, {
    id: createPositionId('bus', row),
    source: 'open_data',
    stopNumber: row.stopNumber,
    isInRoadMedian: row.isInRoadMedian,
  });
}

function createBusStop(
  {lat, lon}: Coordinates,
  signName = '',
  englishName = '',
  fields: Pick<
    ImportedPlace,
    'id' | 'source' | 'stopNumber' | 'isInRoadMedian'
  >,
): ImportedPlace {
  const name = readName({
    name: signName.replace(MEDIAN_SUFFIX, ''),
    'name:en': englishName,
  });
  const stopDigits = fields.stopNumber?.replace(/\D/g, '');
  // A spreadsheet drops the leading zero of the five-digit number.
  const stopNumber = stopDigits ? stopDigits.padStart(5, '0') : null;
  return createPlace({
    ...fields,
    category: 'bus_stop',
    lat,
    lon,
    name: name ?? UNNAMED_BUS_STOP,
    baseNameKey: toSearchKey(name?.ko ?? ''),
    aliases: stopNumber ? [stopNumber] : [],
    keywords: CATEGORY_KEYWORDS.bus_stop,
    prominence: PROMINENCE.busStop,
    stopNumber,
    isInRoadMedian: fields.isInRoadMedian || MEDIAN_SUFFIX.test(signName),
  });
}
