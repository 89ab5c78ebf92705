import { parseCsvRows } from '../spreadsheet';

it.each([',', ';', '\t', '|'])('detects the delimiter %j below title rows', delimiter => {
  const text = `Ganesh Dairy, Pune\n\nName${delimiter}Rate\nRamesh${delimiter}60`;

  expect(parseCsvRows(text).slice(2)).toEqual([
    ['Name', 'Rate'],
    ['Ramesh', '60'],
  ]);
});

it('keeps decimal commas in a semicolon-delimited file', () => {
  expect(parseCsvRows('Rates, January\nFat;8,0;8,5\n3,5;32,50;33,75')[2]).toEqual([
    '3,5',
    '32,50',
    '33,75',
  ]);
});

it('ignores a semicolon in the title of a comma-delimited file', () => {
  expect(parseCsvRows('Rates; January\nFat,Rate\n3.5,32')[2]).toEqual(['3.5', '32']);
});

it('reads a file with one column', () => {
  expect(parseCsvRows('Name\nRamesh; Sunita\nAnil')).toEqual([
    ['Name'],
    ['Ramesh; Sunita'],
    ['Anil'],
  ]);
});

it('drops the byte order mark and the spaces around cells', () => {
  expect(parseCsvRows('\uFEFFName , Rate')).toEqual([['Name', 'Rate']]);
});

it('reads mixed line endings', () => {
  expect(parseCsvRows('a\r\nb\nc\rd')).toEqual([['a'], ['b'], ['c'], ['d']]);
});

it('keeps blank rows except at the end', () => {
  expect(parseCsvRows('a,b\n\nc,d\n,\n\n')).toEqual([['a', 'b'], [''], ['c', 'd']]);
});

it('names the row of an unclosed quote', () => {
  expect(() => parseCsvRows('Name,Rate\nAnil,60\n"Ramesh,60\nSunita,62')).toThrow(
    expect.objectContaining({ code: 'invalidQuotes', values: { rowNumber: 3 } }),
  );
});
