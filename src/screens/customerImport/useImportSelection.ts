import { useMemo, useState } from 'react';

import { getDefaultCustomerType } from '../../domain/businessProfile';
import type { CustomerType } from '../../domain/customer';
import type { ImportedCustomer } from '../../domain/customerImport/importedCustomer';
import {
  buildImportRows,
  type ImportRow,
  type ValidImportRow,
} from '../../domain/customerImport/importPreview';
import type { ImportSource } from '../../services/customers/customerImportService';

export type ImportSelection = {
  rows: ImportRow[];
  selectedCustomers: ImportedCustomer[];
  /** Null when every valid row states its type. */
  defaultType: CustomerType | null;
  setDefaultType: (type: CustomerType) => void;
  isRowSelected: (row: ValidImportRow) => boolean;
  toggleRow: (row: ValidImportRow) => void;
};

/** New rows start selected, and duplicates unselected. */
export function useImportSelection(source: ImportSource): ImportSelection {
  const { table, savedCustomers, routes, priceSettings } = source;
  const [type, setDefaultType] = useState<CustomerType>(
    table.hasSellerHeading ? 'seller' : getDefaultCustomerType(savedCustomers, priceSettings),
  );
  const [choicesByRowNumber, setChoicesByRowNumber] = useState<Record<number, boolean>>({});
  const rows = useMemo(
    () => buildImportRows(table, savedCustomers, { type, routes, priceSettings }),
    [table, savedCustomers, type, routes, priceSettings],
  );
  const validRows = rows.filter(row => row.status === 'valid');

  function isRowSelected(row: ValidImportRow): boolean {
    return choicesByRowNumber[row.rowNumber] ?? row.duplicate === null;
  }

  function toggleRow(row: ValidImportRow): void {
    setChoicesByRowNumber({ ...choicesByRowNumber, [row.rowNumber]: !isRowSelected(row) });
  }

  return {
    rows,
    selectedCustomers: validRows.filter(isRowSelected).map(row => row.customer),
    defaultType: validRows.every(row => row.isTypeStated) ? null : type,
    setDefaultType,
    isRowSelected,
    toggleRow,
  };
}
