import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream';
import {parse} from 'csv-parse';
import {readNanpNumber} from '../../rules/phoneNumbers.js';
import {OperatorError} from '../OperatorError.js';

const ROWS_SAMPLED = 200;
const DELIMITERS = [',', ';', '\t', '|'];
const NUMBER_HEADING =
  /^((tele)?phone(number)?|tel|numbers?|did(number)?|tn|e164|msisdn|nume?ro(dete?le?phone)?)$/;
const PROVIDER_ID_HEADING = /^(provider|(phone)?number)?s?id$/;

/** Spreadsheets keep a number as text with ="..." or an apostrophe, and otherwise may add decimals. */
const unwrap = (cell = '') =>
  cell
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'/, '')
    .replace(/^(\d{10,11})[.,]0+$/, '$1');

const asHeading = (cell) =>
  cell
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');
const isRounded = (cell) => /^\d([.,]\d+)?e\+?\d+$/i.test(cell);
const isSpoiledNumber = (cell) =>
  isRounded(cell) || cell.replace(/\D/g, '').length >= 7;
const numberIn = (row, column) => readNanpNumber(row.cells[column] ?? '');

/** @returns {AsyncGenerator<{line: number, cells: string[]}>} the rows that are not empty */
async function* readRows(file, delimiter, to) {
  const parser = parse({
    delimiter,
    to,
    bom: true,
    info: true,
    ltrim: true,
    recordDelimiter: ['\r\n', '\n', '\r'],
    relaxQuotes: true,
    relaxColumnCount: true,
    skipRecordsWithEmptyValues: true,
    maxRecordSize: 64 * 1024,
  });
  try {
    // A read error reaches the loop through the parser.
    for await (const {record, info} of pipeline(
      createReadStream(file),
      parser,
      () => {},
    )) {
      yield {line: info.lines, cells: record.map(unwrap)};
    }
  } catch (error) {
    throw new OperatorError(`${file} could not be read: ${error.message}`);
  }
}

/** The first rows, split by whichever delimiter brings out the most phone numbers and headings. */
async function sample(file) {
  const samples = [];
  for (const delimiter of DELIMITERS) {
    const rows = [];
    let fault;
    try {
      for await (const row of readRows(file, delimiter, ROWS_SAMPLED)) {
        rows.push(row);
      }
    } catch (error) {
      // Under the wrong delimiter, a sound file's quotes can look broken.
      fault = error;
    }
    const telling = (cell) =>
      readNanpNumber(cell) || NUMBER_HEADING.test(asHeading(cell));
    samples.push({
      delimiter,
      rows,
      fault,
      score: rows.flatMap(({cells}) => cells).filter(telling).length,
    });
  }
  const [best] = samples.sort((a, b) => b.score - a.score);
  const {fault} =
    best.score > 0 ? best : (samples.find((other) => other.fault) ?? best);
  if (fault) {
    throw fault;
  }
  return best;
}

/** With no heading to go by, the numbers must be in one column, or in several that agree. */
function columnByContent(file, rows) {
  const width = Math.max(0, ...rows.map(({cells}) => cells.length));
  const columns = [...Array(width).keys()].filter((column) =>
    rows.some((row) => numberIn(row, column)),
  );
  if (columns.length === 0) {
    throw new OperatorError(
      `${file} has no phone numbers in its first ${ROWS_SAMPLED} rows. Save it as CSV or plain text, with the numbers in full.`,
    );
  }
  const unclear = rows.find((row) =>
    columns.some(
      (column) =>
        numberIn(row, column) &&
        numberIn(row, column) !== numberIn(row, columns[0]),
    ),
  );
  if (unclear) {
    throw new OperatorError(
      `Line ${unclear.line}: columns ${columns.map((column) => column + 1).join(' and ')} hold different phone numbers. ` +
        'Put one number on each line, or head only the column to import "number".',
    );
  }
  return columns[0];
}

function findLayout(file, rows) {
  const columnsHeaded = (row, heading) =>
    row.cells.flatMap((cell, column) =>
      heading.test(asHeading(cell)) ? [column] : [],
    );
  for (const [index, header] of rows.entries()) {
    const below = rows.slice(index + 1);
    const headedWith = (holds) =>
      columnsHeaded(header, NUMBER_HEADING).filter((column) =>
        below.some(({cells}) => holds(cells[column] ?? '')),
      );
    const sound = headedWith(readNanpNumber);
    // Spoiled numbers get reported. Passing them over would import a column such as "Forward to".
    const columns = sound.length > 0 ? sound : headedWith(isSpoiledNumber);
    const isHeader =
      !header.cells.some(readNanpNumber) &&
      !below[0]?.cells.some((cell) => NUMBER_HEADING.test(asHeading(cell)));
    if (isHeader && columns.length === 1) {
      return {
        headerLine: header.line,
        column: columns[0],
        idColumn: columnsHeaded(header, PROVIDER_ID_HEADING)[0],
      };
    }
    if (header.cells.length === 1 && numberIn(header, 0)) {
      break; // the list has begun, so a later heading would hide the numbers above it
    }
  }
  return {headerLine: 0, column: columnByContent(file, rows)};
}

/**
 * Works out where a carrier's export or a plain list keeps its numbers.
 * @returns {Promise<() => AsyncGenerator<{line: number, text: string, providerId?: string}>>} reads the rows below the header
 */
async function openNumberFile(file) {
  const {delimiter, rows} = await sample(file);
  const {headerLine, column, idColumn} = findLayout(file, rows);
  return async function* () {
    for await (const {line, cells} of readRows(file, delimiter)) {
      if (line > headerLine) {
        yield {
          line,
          text: cells[column] ?? '',
          providerId: cells[idColumn] || undefined,
        };
      }
    }
  };
}

export {isRounded, openNumberFile};
