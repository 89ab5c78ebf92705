import type { CellErrorCode } from '../../../domain/customerImport/cellParsers';
import type { CustomerImportErrorCode } from '../../../domain/customerImport/customerTable';
import type { RowIssueCode } from '../../../domain/customerImport/importPreview';

const errors: Record<CustomerImportErrorCode, string> = {
  noNameColumn: 'No column of names was found. Write “Name” above the names.',
  repeatedColumn: 'Keep only one of the columns “{{firstHeading}}” and “{{secondHeading}}”.',
  noRows: 'This file has headings but no customers.',
  tooManyRows: 'This file has more than 5,000 rows. Split it into smaller files.',
};

const cellErrors: Record<CellErrorCode, string> = {
  nameWithoutLetters: 'Write the name in letters',
  unknownType: 'Write “{{buyer}}” or “{{seller}}”',
  unknownShift: 'Write “{{morning}}”, “{{evening}}” or “{{both}}”',
  unknownMilkType: 'Write “{{cow}}”, “{{buffalo}}” or “{{both}}”',
  unknownDirection: 'Write Dr if you will get it, or Cr if you will pay it',
  roundedPhone: 'Excel cut this number short. Import the .xlsx file, not the CSV',
  ambiguousUnit: 'Write ml or L after the number',
};

const rowIssues: Record<RowIssueCode, string> = {
  nameMissing: 'The name is missing',
  extraCells: 'This row has more values than headings. Remove the extra comma',
  quantityForBothShifts: 'Write the litres in two columns, “{{morning}}” and “{{evening}}”',
  quantityForSeveralMilks: 'With two kinds of milk, leave the litres empty and set them in the app',
  balanceTooLarge: 'The balance must be at most ₹1 crore',
};

export const customerImport = {
  errors,
  cellErrors,
  rowIssues,
  title: 'Import customers',
  subtitle: 'From an Excel or CSV file',
  chooseFile: 'Choose file',
  chooseAnotherFile: 'Choose another file',
  guide: {
    rowsTitle: 'One row for each customer',
    rowsMessage: 'Only the name is needed. Headings can be in English or your language.',
    columnsTitle: 'Add what you have',
    columnsMessage:
      'Phone, number, buyer or seller, shift, route, daily litres, cow or buffalo, rate, balance, advance',
    previewTitle: 'Check before saving',
    previewMessage: 'You see every mistake and duplicate first.',
  },
  sample: {
    share: 'Get a sample file',
    firstBuyer: 'Ramesh Patil',
    secondBuyer: 'Sunita Joshi',
    seller: 'Baban More',
    route: 'Station Road',
  },
  groups: { invalid: 'With mistakes', duplicate: 'Duplicates', new: 'New' },
  groupHints: {
    invalid: 'These are left out. Correct them in the file and import it again.',
    duplicate: 'These are left out. Tick anyone who is a different person.',
    new: 'Untick anyone you do not want to add.',
  },
  rowNumber: 'Row {{rowNumber}}',
  invalidCell: '{{heading}} “{{text}}”: {{message}}',
  dailyQuantity: '{{litres}} a day',
  savedDuplicate: {
    name: 'No. {{number}} already has this name',
    phone: 'No. {{number}}, {{name}}, has this phone',
  },
  rowDuplicate: {
    name: 'Row {{rowNumber}} has the same name',
    phone: 'Row {{rowNumber}}, {{name}}, has the same phone',
  },
  defaultType: 'Where the file does not say, add them as',
  newRoutes: 'New routes: {{names}}',
  enablesMilkTypes: 'Cow and buffalo milk will be switched on in your prices.',
  unusedColumns: 'Columns left out: {{headings}}',
  add_one: 'Add {{count}} customer',
  add_other: 'Add {{count}} customers',
  added_one: '{{count}} customer added',
  added_other: '{{count}} customers added',
};
