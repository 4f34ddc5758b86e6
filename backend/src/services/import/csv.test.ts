import { MAX_IMPORT_ROWS } from '@aaiye/schemas/admin/import';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readCsv } from './csv';
import { findSheet } from './sheet';

const sheetOf = (text) => findSheet(readCsv(Buffer.from(text)));
/** "line name" for each row, or "line !" for a faulty one. */
const outline = (...lines) =>
  sheetOf(['name,address,city', ...lines].join('\n')).rows.map(
    ({ line, cells, fault }) => `${line} ${fault ? '!' : cells[0]}`,
  );

test('any cells come back with their true lines, whatever the separator and line end', () => {
  const cell = fc.string({ unit: fc.constantFrom(...'aé₹ ,;\t|"\n') }).map((text) => `x${text}`);
  const table = fc.array(fc.tuple(cell, cell), { maxLength: 6 });
  const separators = fc.constantFrom(',', ';', '\t', '|');
  fc.assert(
    fc.property(table, separators, fc.constantFrom('\n', '\r\n', '\r'), (rows, separator, end) => {
      let text = `\ufeffname${separator}address\n`;
      const expected = rows.map((cells) => {
        const line = text.split('\n').length;
        text += `${cells.map((each) => `"${each.replaceAll('"', '""')}"`).join(separator)}\n`;
        return { line, cells };
      });
      const sheet = sheetOf(text.replaceAll('\n', end));
      expect(sheet.header.cells).toEqual(['name', 'address']);
      expect(sheet.rows).toEqual(expected);
    }),
  );
});

test('titles and empty rows are skipped, but counted as lines', () => {
  const { header, rows } = sheetOf(
    'Restaurants\nBy Asha, May, 2027, v2\n\nName;City\n;\n \nA;Pune\n',
  );
  expect(header.line).toBe(4);
  expect(rows).toEqual([{ line: 7, cells: ['A', 'Pune'] }]);
});

test.each([
  ['a quote that never closes', '"B,x,Pune'],
  ['text after a closing quote', '"B"s,x,Pune'],
  ['too many cells', 'B,x,y,Pune'],
  ['cells shifted over an empty last one', 'B,x,y,'],
  ['the header again', 'name,address,city'],
])('%s spoils only its own row', (_, line) => {
  for (const next of ['C,x,Pune', 'C,"x, y",Pune', '"C","x","Pune"']) {
    expect(outline('É,"x\ny",Pune', line, next)).toEqual(['2 É', '4 !', '5 C']);
  }
});

test('two stray quotes do not swallow the rows between them', () => {
  expect(outline('"A,x,Pune', 'B,x,Pune', 'C",x,Pune', 'D,x,Pune')).toEqual([
    '2 !',
    '3 B',
    '4 !',
    '5 D',
  ]);
});

test('a quote inside a cell is text', () => {
  expect(outline('12" Dosa,"x, y",Pune', 'B,x,Pune')).toEqual(['2 12" Dosa', '3 B']);
});

test('rows may all end with a separator, or leave off their last cells', () => {
  expect(outline('A,x,Pune,', 'B,x,Pune,', 'C')).toEqual(['2 A', '3 B', '4 C']);
});

test('an empty or oversized file is refused whole', () => {
  const table = (count) =>
    Array.from({ length: count + 1 }, (_, line) => ({ line, cells: ['name'] }));
  expect(() => sheetOf('\n')).toThrow('empty');
  expect(() => findSheet(table(MAX_IMPORT_ROWS + 1))).toThrow('1,00,000 rows');
  expect(findSheet(table(MAX_IMPORT_ROWS)).rows.length).toBe(MAX_IMPORT_ROWS);
});
