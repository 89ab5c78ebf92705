import { strToU8, zipSync } from 'fflate';

const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

type CellValue = string | number;
export type WorkbookRows = CellValue[][];

function buildCellXml(value: CellValue, columnIndex: number, rowNumber: number): string {
  const address = `${String.fromCharCode(65 + columnIndex)}${rowNumber}`;
  return typeof value === 'number'
    ? `<c r="${address}"><v>${value}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

/** As Excel does, it writes no element for a row without cells. */
function buildRowXml(cells: CellValue[], rowIndex: number): string {
  const rowNumber = rowIndex + 1;
  const cellsXml = cells.map((value, columnIndex) => buildCellXml(value, columnIndex, rowNumber));
  return cells.length > 0 ? `<row r="${rowNumber}">${cellsXml.join('')}</row>` : '';
}

/** Returns a compressed XLSX file with one sheet of at most 26 columns. */
export function buildWorkbook(rows: WorkbookRows): Uint8Array<ArrayBuffer> {
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${RELATIONSHIP_NAMESPACE}">
        <sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets>
      </workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships>
        <Relationship Id="rId1" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="sheet1.xml"/>
      </Relationships>`,
    ),
    'xl/sheet1.xml': strToU8(
      `<worksheet><sheetData>${rows.map(buildRowXml).join('')}</sheetData></worksheet>`,
    ),
  });
}
