import type {Category} from '@gilnoon/domain';

import {toSearchKey} from '../../text/searchKey';
import {createPlace, type ImportedPlace} from './ImportedPlace';
import {type PlaceAddress, readAddress} from './address';
import {
  getCategory,
  getProminence,
  isBuilding,
  isBusiness,
  isPrivateOrDisused,
  PROMINENCE,
} from './classifyTags';
import {
  getUnitText,
  parseFloor,
  readFloor,
  UNDERGROUND_MALL_NAME,
  UNDERGROUND_WORD,
} from './floor';
import {getKeywords} from './keywords';
import type {OsmFeature} from './osmFeatures';
import type {Outline} from './outlines';
import {
  cleanText,
  localizeName,
  type PlaceNames,
  readName,
  readPlaceNames,
} from './placeNames';
import {toMappedBusStop} from './toBusStop';
import {TOILET_PROMINENCE, UNNAMED_TOILET} from './toOpenDataToilet';

/** A name that means something only inside its site: "101동", "A", "본관". */
export const BLOCK_NAME =
  /^(제?[\d~-]+[동관]?|[A-Za-z가나다라마바]동?|[본별신구]관|상가동?|관리동|관리사무소|경비실|체육관|강당|기숙사)$/;
/** "대건빌딩" in the unit "대건빌딩 6층 604호". */
const BUILDING_NAME_IN_UNIT =
  /[가-힣A-Za-z][가-힣A-Za-z\d]+(빌딩|타워|상가|센터|프라자|플라자|오피스텔|백화점|스퀘어|아파트)/;

/** Nobody gives directions by the name of a house. */
const HOME_BUILDINGS = ['house', 'residential', 'terrace', 'detached'];

const UNNAMED_FACILITY_NAMES: Partial<Record<Category, PlaceNames['name']>> = {
  toilet: UNNAMED_TOILET,
  cafe: {ko: '카페', en: 'Cafe'},
  convenience: {ko: '편의점', en: 'Convenience store'},
};

/** Returns null for a feature that is not a place. `findSite` returns the named grounds around a feature. */
export function toOsmPlace(
  feature: OsmFeature,
  findSite: (feature: OsmFeature) => Outline | undefined,
): ImportedPlace | null {
  const {id, lat, lon, bounds, tags} = feature;
  const category = isPrivateOrDisused(tags) ? null : getCategory(tags);
  if (category === 'bus_stop') {
    return toMappedBusStop(feature);
  }
  if (!category) {
    return null;
  }
  const address = readAddress(tags);
  const ownNames = readPlaceNames(tags);
  const isBlock =
    ownNames !== null &&
    !('shop' in tags || 'amenity' in tags) &&
    BLOCK_NAME.test(ownNames.name.ko);
  const hasOwnName = ownNames !== null && !isBlock;
  const names = hasOwnName
    ? ownNames
    : ((isBlock ? getBlockNames(feature, ownNames, findSite(feature)) : null) ??
      getFallbackNames(feature, category, address));
  if (!names) {
    return null;
  }

  // A toilet's name is a description, which often includes the floor.
  const toiletName = category === 'toilet' ? names.name.ko : '';
  const floor =
    isBuilding(tags) && bounds
      ? null
      : (readFloor(tags) ?? parseFloor(toiletName));
  const buildingName =
    cleanText(tags['addr:housename']) ||
    BUILDING_NAME_IN_UNIT.exec(getUnitText(tags))?.[0];
  const isUnderground =
    floor === null
      ? tags.location === 'underground' ||
        (!bounds && Number(tags.layer) < 0) ||
        address?.isUnderground === true ||
        UNDERGROUND_WORD.test(toiletName) ||
        UNDERGROUND_MALL_NAME.test(`${names.name.ko} ${buildingName}`)
      : floor < 0;
  const prominence = hasOwnName
    ? getProminence(tags, category)
    : PROMINENCE.buildingBlock;
  return createPlace({
    id,
    source: 'osm',
    category,
    lat,
    lon,
    bounds,
    ...names,
    keywords: getKeywords(tags, category),
    prominence: category === 'toilet' ? TOILET_PROMINENCE : prominence,
    address,
    isAddressSearchable: true,
    buildingName: buildingName ? localizeName(buildingName) : null,
    floor,
    isUnderground,
    openingHours: cleanText(tags.opening_hours) || null,
    isLandmark:
      hasOwnName &&
      category !== 'toilet' &&
      !isUnderground &&
      (floor ?? 1) === 1 &&
      (category !== 'other' ||
        (isBuilding(tags) && !HOME_BUILDINGS.includes(tags.building)) ||
        prominence > 0 ||
        'brand' in tags),
  });
}

/** "101동" becomes "래미안아파트 101동". */
function getBlockNames(
  {tags}: OsmFeature,
  {name}: PlaceNames,
  site: Outline | undefined,
): PlaceNames | null {
  const siteName = readName(site?.tags ?? {name: tags['addr:housename']});
  if (!siteName) {
    return null;
  }
  const block = localizeName(/^\d+$/.test(name.ko) ? `${name.ko}동` : name.ko);
  return toPlainNames({
    ko: `${siteName.ko} ${block.ko}`,
    en: `${siteName.en} ${block.en}`,
  });
}

function getFallbackNames(
  {tags}: OsmFeature,
  category: Category,
  address: PlaceAddress | null,
): PlaceNames | null {
  const facilityName = UNNAMED_FACILITY_NAMES[category];
  if (facilityName) {
    return {name: facilityName, baseNameKey: '', branchKey: '', aliases: []};
  }
  if (category !== 'other' || (isBusiness(tags) && !isBuilding(tags))) {
    return null;
  }
  const name = readName({name: tags['addr:housename']}) ?? address?.shortText;
  return name ? toPlainNames(name) : null;
}

function toPlainNames(name: PlaceNames['name']): PlaceNames {
  return {name, baseNameKey: toSearchKey(name.ko), branchKey: '', aliases: []};
}
