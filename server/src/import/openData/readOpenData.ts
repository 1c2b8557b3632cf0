import type {Coordinates} from '@gilnoon/domain';

import {audibleSignalFormat} from './audibleSignals';
import {busStopFormat, type BusStopRow} from './busStops';
import {crosswalkFormat, type CrosswalkRow} from './crosswalks';
import {elevatorFormat, type ElevatorRow} from './elevators';
import {entranceFormat, type EntranceRow} from './entrances';
import {type CsvFormat, readCsv} from './readCsv';
import {toiletFormat, type ToiletRow} from './toilets';

export interface OpenData {
  crosswalks: CrosswalkRow[];
  audibleSignals: Coordinates[];
  elevators: ElevatorRow[];
  toilets: ToiletRow[];
  busStops: BusStopRow[];
  entrances: EntranceRow[];
}

export type OpenDataPaths = Partial<Record<keyof OpenData, string[]>>;

/** Throws UserError for the first file that cannot be used. */
export async function readOpenData(
  paths: OpenDataPaths,
  log: (line: string) => void,
): Promise<OpenData> {
  async function readFiles<Column extends string, Row extends object>(
    filePaths: string[] | undefined,
    format: CsvFormat<Column, Row>,
  ): Promise<Row[]> {
    const rowsByFile: Row[][] = [];
    for (const path of filePaths ?? []) {
      rowsByFile.push(await readCsv(path, format, log));
    }
    return rowsByFile.flat();
  }

  return {
    crosswalks: await readFiles(paths.crosswalks, crosswalkFormat),
    audibleSignals: await readFiles(paths.audibleSignals, audibleSignalFormat),
    elevators: await readFiles(paths.elevators, elevatorFormat),
    toilets: await readFiles(paths.toilets, toiletFormat),
    busStops: await readFiles(paths.busStops, busStopFormat),
    entrances: await readFiles(paths.entrances, entranceFormat),
  };
}
