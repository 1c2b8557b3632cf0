import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {offsetCoordinates} from '@gilnoon/domain';

import {createPool} from '../../../server/src/database/createPool';
import {importMapData} from '../../../server/src/import/importMapData';
import {createPlaceRepository} from '../../../server/src/places/createPlaceRepository';
import {createTemporaryDatabase} from '../temporaryDatabase';

/** In the Gangnam service area, on the border between two import tiles. */
const ORIGIN = {lat: 37.5, lon: 127.028};

export function getPosition(eastM, northM) {
  return offsetCoordinates(offsetCoordinates(ORIGIN, 0, northM), 90, eastM);
}

/** Returns the cells "lat,lon" of a CSV row. */
export function formatPosition(eastM, northM) {
  const {lat, lon} = getPosition(eastM, northM);
  return `${lat.toFixed(7)},${lon.toFixed(7)}`;
}

/** Draws OSM elements in meters from the origin. Each method returns the element's id. */
export function createMap() {
  const elements = [];
  function add(element) {
    elements.push({id: elements.length + 1, ...element});
    return elements.length;
  }
  function addNode(eastM, northM, tags = undefined) {
    return add({type: 'node', ...getPosition(eastM, northM), tags});
  }
  function addWay(refs, tags = undefined) {
    return add({type: 'way', refs, tags});
  }
  /** A square of 40 m around the position. Its doors are 3 m apart in the south wall, from west to east. */
  function addSquare(eastM, northM, tags, doorTags = []) {
    const southwest = addNode(eastM - 20, northM - 20);
    const doors = doorTags.map((door, index) =>
      addNode(eastM + 3 * index, northM - 20, door),
    );
    const corners = [
      addNode(eastM + 20, northM - 20),
      addNode(eastM + 20, northM + 20),
      addNode(eastM - 20, northM + 20),
    ];
    return addWay([southwest, ...doors, ...corners, southwest], tags);
  }
  function addRelation(type, refs, tags) {
    return add({
      type: 'relation',
      members: refs.map(ref => ({type, ref, role: ''})),
      tags,
    });
  }
  return {elements, addNode, addWay, addSquare, addRelation};
}

/** Creates a database with the C locale. `importMap` replaces its data; `csvTexts` has the keys of OpenDataPaths. */
export async function createPlaceDatabase() {
  const database = await createTemporaryDatabase();
  const directory = await mkdtemp(path.join(tmpdir(), 'gilnoon-places-'));
  const pool = createPool(database.url, () => {});
  return {
    repository: createPlaceRepository(pool),
    async importMap(map, csvTexts = {}) {
      const openDataPaths = {};
      for (const [kind, text] of Object.entries(csvTexts)) {
        openDataPaths[kind] = [path.join(directory, `${kind}.csv`)];
        await writeFile(openDataPaths[kind][0], text);
      }
      const logLines = [];
      await importMapData({
        databaseUrl: database.url,
        osm: [map.elements],
        openDataPaths,
        isSample: true,
        log: line => logLines.push(line),
      });
      return logLines;
    },
    async drop() {
      await pool.end();
      await Promise.all([database.drop(), rm(directory, {recursive: true})]);
    },
  };
}
