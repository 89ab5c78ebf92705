import { isLedgerDate, type LedgerDate } from '../../src/domain/dates';
import { parsePhoneNumber } from '../../src/domain/inputParsers';
import { CommandError } from '../commandLine';
import type { StorageContext } from '../serverContext';
import { changePhone, endPremium, grantPremium } from './commands';

const USAGE = `Usage: npm run operator -- <command>

  grant-premium <phone> <YYYY-MM-DD>    premium until the end of that day in India
  end-premium <phone>                   ends premium now; backups stay
  change-phone <old phone> <new phone>  moves the account; clears its sessions and password`;

/** Resolves a line that describes the result. */
type OperatorCommand = (context: StorageContext) => Promise<string>;

function parsePhoneArgument(text: string): string {
  const result = parsePhoneNumber(text);
  if (!result.success) {
    throw new CommandError(`"${text}" is not a ten-digit phone number`);
  }
  return result.value;
}

function parseDateArgument(text: string): LedgerDate {
  if (!isLedgerDate(text)) {
    throw new CommandError(`"${text}" is not a date in the form YYYY-MM-DD`);
  }
  return text;
}

export function parseOperatorCommand([commandName, ...values]: string[]): OperatorCommand {
  if (commandName === 'grant-premium' && values.length === 2) {
    const phone = parsePhoneArgument(values[0]);
    const lastDate = parseDateArgument(values[1]);
    return context => grantPremium(context, phone, lastDate);
  }
  if (commandName === 'end-premium' && values.length === 1) {
    const phone = parsePhoneArgument(values[0]);
    return context => endPremium(context, phone);
  }
  if (commandName === 'change-phone' && values.length === 2) {
    const [oldPhone, newPhone] = values.map(parsePhoneArgument);
    return context => changePhone(context, oldPhone, newPhone);
  }
  throw new CommandError(USAGE);
}
