type MessageValues = Record<string, string | number>;

/**
 * An expected failure. Screens show the translation of `<scope>.errors.<code>`, interpolated with
 * `values`; `message` is for developers only.
 */
export abstract class CodedError<Code extends string = string> extends Error {
  abstract readonly scope: string;
  readonly code: Code;
  readonly values: MessageValues;

  constructor(code: Code, message: string, values: MessageValues = {}) {
    super(message);
    this.code = code;
    this.values = values;
  }
}

export type LedgerErrorCode =
  | 'invalidValue'
  | 'notFound'
  | 'futureDate'
  | 'rateMissing'
  | 'duplicateEntry'
  | 'customerArchived'
  | 'customerHasRecords'
  | 'customerNumberTaken'
  | 'routeNameTaken';

export class LedgerError extends CodedError<LedgerErrorCode> {
  readonly scope = 'ledger';
}

export type StorageErrorCode = 'diskFull' | 'openFailed' | 'schemaTooNew' | 'statementFailed';

export class StorageError extends CodedError<StorageErrorCode> {
  readonly scope = 'storage';
}

export type DeviceErrorCode = 'linkUnsupported' | 'fileUnreadable' | 'fileNotSaved';

/** A failure of another app or of a system dialog. */
export class DeviceError extends CodedError<DeviceErrorCode> {
  readonly scope = 'common';
}

/** Thrown when a change would outdate bills and the caller has not confirmed it. */
export class BillChangeError extends Error {
  readonly billNumbers: string[];

  constructor(billNumbers: string[]) {
    super(`isBillChangeConfirmed is required to outdate ${billNumbers.join(', ')}`);
    this.billNumbers = billNumbers;
  }
}
