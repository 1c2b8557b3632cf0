import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {type TransformCallback, pipeline} from 'node:stream';
import {text} from 'node:stream/consumers';
import {OSMTransform} from 'osm-pbf-parser-node';

import {UserError} from '../../UserError';
import type {OsmElement} from './OsmElement';

const HEADER_SIGNATURE = 'OSMHeader';
const HEADER_PREFIX_BYTES = 32;

/** The base class throws from `_transform` on corrupt input, which no stream consumer can catch. */
class OsmParser extends OSMTransform {
  _transform(
    chunk: Buffer,
    encoding: BufferEncoding,
    callback: TransformCallback,
  ): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(error as Error);
    }
  }
}

/** The parser would buffer a whole file of another format before it rejects it. */
async function assertPbfHeader(path: string): Promise<void> {
  const prefix = await text(
    createReadStream(path, {end: HEADER_PREFIX_BYTES}),
  ).catch((error: NodeJS.ErrnoException) => {
    throw new UserError(
      `Cannot read ${path}: ${error.code === 'ENOENT' ? 'the file does not exist' : error.message}.`,
    );
  });
  if (!prefix.includes(HEADER_SIGNATURE)) {
    throw new UserError(`${path} is not an OpenStreetMap PBF file (.osm.pbf).`);
  }
}

/**
 * Streams the elements of an `.osm.pbf` file. `onProgress` receives the fraction of
 * the file that has been read. Throws a `UserError` that names `path` if it is unusable.
 */
export async function* readOsmFile(
  path: string,
  onProgress?: (fraction: number) => void,
): AsyncGenerator<OsmElement[]> {
  await assertPbfHeader(path);
  const {size} = await stat(path);
  const file = createReadStream(path);
  // An error in either stream destroys the parser and so rejects the loop below.
  const batches: AsyncIterable<OsmElement[]> = pipeline(
    file,
    new OsmParser(),
    () => {},
  );
  let hasWay = false;
  try {
    for await (const batch of batches) {
      // The file header arrives as an object without `type`.
      const elements = batch.filter(element => 'type' in element);
      hasWay ||= elements.some(element => element.type === 'way');
      yield elements;
      onProgress?.(file.bytesRead / size);
    }
  } catch (error) {
    throw new UserError(
      `${path} is truncated or corrupt (${(error as Error).message}). Download it again.`,
    );
  }
  // The format has no end marker. Ways follow all nodes, so this catches most cuts at a block boundary.
  if (!hasWay) {
    throw new UserError(
      `${path} contains no ways: it is truncated or not a map extract.`,
    );
  }
}
