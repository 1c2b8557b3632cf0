import type {ClientBase} from 'pg';

import {copyRows} from '../../database/copyRows';
import {toEnglishStreetName} from '../../text/toEnglishName';

const BATCH_SIZE = 20_000;

// A walker is never on an expressway, in a road tunnel or in a named corridor.
const DECLARE_CURSOR = `
  DECLARE named_way CURSOR FOR
  SELECT coalesce(tags->>'name:ko', tags->>'name') AS name, tags->>'name:en' AS name_en, geom
  FROM osm_way
  WHERE tags ? 'name'
    AND tags->>'highway' IN ('trunk', 'primary', 'secondary', 'tertiary', 'unclassified',
      'residential', 'living_street', 'service', 'pedestrian')
    AND (tags->>'tunnel' = 'yes' OR tags->>'motorroad' = 'yes' OR tags->>'indoor' = 'yes') IS NOT TRUE`;

/** Replaces the named streets that Where am I reports. */
export async function importStreets(client: ClientBase): Promise<void> {
  await client.query(`DELETE FROM street; ${DECLARE_CURSOR}`);
  for (;;) {
    const {rows} = await client.query<{
      name: string;
      name_en: string | null;
      geom: string;
    }>(`FETCH ${BATCH_SIZE} FROM named_way`);
    if (rows.length === 0) {
      break;
    }
    await copyRows(
      client,
      'street (name, name_en, geom)',
      rows.map(row => [
        row.name,
        row.name_en ?? toEnglishStreetName(row.name),
        row.geom,
      ]),
    );
  }
  await client.query('CLOSE named_way');
}
