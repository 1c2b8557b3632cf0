import {parse} from 'csv-parse/sync';
import iconv from 'iconv-lite';
import {isUtf8} from 'node:buffer';
import {readFile} from 'node:fs/promises';

import {UserError} from '../../UserError';

const DELIMITERS = [',', '\t', ';'];
/** A title and blank rows can precede the header. */
const MAX_HEADER_LINE = 20;
const MAX_LISTED_LINES = 5;

/** Thrown by `parseRow` for a cell that the operator must correct. Refuses the whole file. */
export class InvalidCellError extends Error {}

/** Completes "skipped 12 ...", for example "without usable coordinates". */
export type SkipReason = string;

export const NO_COORDINATES: SkipReason = 'without usable coordinates';

export interface CsvFormat<Column extends string, Row extends object> {
  /** The header spellings of each column. Case, spaces and punctuation are ignored. */
  columns: Record<Column, string[]>;
  /** The header must contain every column of at least one of these sets. */
  coordinateColumns: NoInfer<Column>[][];
  requiredColumns?: NoInfer<Column>[];
  /** Cells are trimmed, and the cell of an absent column is ''. */
  parseRow(cells: Record<NoInfer<Column>, string>): Row | SkipReason;
}

interface CsvRecord {
  record: string[];
  info: {lines: number};
}

interface CsvHeader<Column extends string> {
  delimiter: string;
  line: number;
  columnIndexes: Map<Column, number>;
}

/** Infers the column names and the row type of `format`. */
export function defineCsvFormat<Column extends string, Row extends object>(
  format: CsvFormat<Column, Row>,
): CsvFormat<Column, Row> {
  return format;
}

/** Returns the usable rows and logs the others by reason. Throws UserError when the file has none. */
export async function readCsv<Column extends string, Row extends object>(
  path: string,
  format: CsvFormat<Column, Row>,
  log: (line: string) => void,
): Promise<Row[]> {
  const text = await readText(path);
  const header = findHeader(path, text, format);
  const columns = Object.keys(format.columns) as Column[];
  const rows: Row[] = [];
  const skippedLines = new Map<SkipReason, number[]>();

  for (const {record, info} of parseRecords(path, text, header)) {
    const cells = Object.fromEntries(
      columns.map(column => [
        column,
        normalizeCell(record[header.columnIndexes.get(column) ?? -1] ?? ''),
      ]),
    ) as Record<Column, string>;
    const row = parseRow(format, cells, `${path}, line ${info.lines}`);
    if (typeof row === 'string') {
      const lines = skippedLines.get(row) ?? [];
      lines.push(info.lines);
      skippedLines.set(row, lines);
    } else {
      rows.push(row);
    }
  }

  const skipped = [...skippedLines].map(describeSkippedLines).join('');
  if (rows.length === 0) {
    throw new UserError(`${path} has no usable row${skipped}.`);
  }
  log(`${path}: read ${rows.length} rows${skipped}`);
  return rows;
}

async function readText(path: string): Promise<string> {
  const bytes = await readFile(path).catch((error: Error) => {
    throw new UserError(`Cannot read ${path}: ${error.message}`);
  });
  return iconv.decode(bytes, isUtf8(bytes) ? 'utf8' : 'cp949');
}

function findHeader<Column extends string>(
  path: string,
  text: string,
  format: CsvFormat<Column, object>,
): CsvHeader<Column> {
  const lines = text.split(/\r\n|\n|\r/, MAX_HEADER_LINE);
  const header = lines
    .flatMap((lineText, index) =>
      DELIMITERS.map(delimiter => ({
        delimiter,
        line: index + 1,
        columnIndexes: matchColumns(lineText.split(delimiter), format),
      })),
    )
    .find(({columnIndexes}) =>
      format.coordinateColumns.some(set =>
        set.every(column => columnIndexes.has(column)),
      ),
    );
  if (!header) {
    const expected = format.coordinateColumns
      .map(set => set.map(column => format.columns[column][0]).join(' and '))
      .join(', or ');
    throw new UserError(
      `${path} has no coordinate columns: expected a CSV file in UTF-8 or CP949 whose header has ${expected}.`,
    );
  }
  const missingColumn = format.requiredColumns?.find(
    column => !header.columnIndexes.has(column),
  );
  if (missingColumn) {
    throw new UserError(
      `${path} has no column named ${format.columns[missingColumn].join(' or ')}.`,
    );
  }
  return header;
}

function matchColumns<Column extends string>(
  headerCells: string[],
  format: CsvFormat<Column, object>,
): Map<Column, number> {
  const headerNames = headerCells.map(normalizeHeaderName);
  const columnIndexes = new Map<Column, number>();
  for (const column of Object.keys(format.columns) as Column[]) {
    const index = format.columns[column]
      .map(spelling => headerNames.indexOf(normalizeHeaderName(spelling)))
      .find(candidate => candidate >= 0);
    if (index !== undefined) {
      columnIndexes.set(column, index);
    }
  }
  return columnIndexes;
}

function normalizeHeaderName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function normalizeCell(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

function parseRecords(
  path: string,
  text: string,
  header: CsvHeader<string>,
): CsvRecord[] {
  try {
    // The library's types do not model the record shape of `info: true`.
    return parse(text, {
      delimiter: header.delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      from_line: header.line + 1,
      info: true,
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
    }) as unknown as CsvRecord[];
  } catch (error) {
    throw new UserError(
      `${path} is not valid CSV: ${(error as Error).message}`,
    );
  }
}

function parseRow<Column extends string, Row extends object>(
  format: CsvFormat<Column, Row>,
  cells: Record<Column, string>,
  location: string,
): Row | SkipReason {
  try {
    return format.parseRow(cells);
  } catch (error) {
    if (error instanceof InvalidCellError) {
      throw new UserError(`${location}: ${error.message}`);
    }
    throw error;
  }
}

function describeSkippedLines([reason, lines]: [SkipReason, number[]]): string {
  const listedLines = lines.slice(0, MAX_LISTED_LINES).join(', ');
  const ellipsis = lines.length > MAX_LISTED_LINES ? ', ...' : '';
  return `; skipped ${lines.length} ${reason} (line ${listedLines}${ellipsis})`;
}
