// Intl.NumberFormat is avoided: its grouping and digits depend on the phone's locale data.

/** Formats a scaled integer with all its decimals and no grouping: (150, 2) is "1.50". */
export function formatFixedDecimal(scaledValue: number, decimalCount: number): string {
  const sign = scaledValue < 0 ? '-' : '';
  const digits = String(Math.abs(scaledValue)).padStart(decimalCount + 1, '0');
  return `${sign}${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
}

/** Formats a scaled integer without trailing zeros or grouping: (150, 2) is "1.5". */
function formatTrimmedDecimal(scaledValue: number, decimalCount: number): string {
  return formatFixedDecimal(scaledValue, decimalCount).replace(/\.?0+$/, '');
}

/** Groups the integer part by thousand, lakh and crore. */
function groupDigits(decimalText: string): string {
  return decimalText.replace(/\d+/, integerPart =>
    integerPart.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,'),
  );
}

/** A count with grouping: "1,46,000". */
export function formatCount(count: number): string {
  return groupDigits(String(count));
}

/** For lists: "1,500" or "37.50". */
export function formatAmount(paise: number): string {
  return formatExactAmount(paise).replace(/\.00$/, '');
}

/** For entry forms and bills: "1,500.00". */
export function formatExactAmount(paise: number): string {
  return groupDigits(formatFixedDecimal(paise, 2));
}

export function formatRupees(paise: number): string {
  return `₹${formatAmount(paise)}`;
}

export function formatExactRupees(paise: number): string {
  return `₹${formatExactAmount(paise)}`;
}

/** Litres without their unit: "5,742" or "2.5". */
export function formatQuantity(centilitres: number): string {
  return groupDigits(formatTrimmedDecimal(centilitres, 2));
}

/** A fat, SNF or CLR reading: "4.0". */
export function formatReading(tenths: number): string {
  return formatFixedDecimal(tenths, 1);
}

/** Splits a ten-digit number as people read it: "90000 00001". */
export function formatPhoneNumber(phone: string): string {
  return `${phone.slice(0, 5)} ${phone.slice(5)}`;
}

/** "14:05" */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

// The functions below prefill a text field. Each is the inverse of a parser; null is an empty field.

export function toQuantityText(centilitres: number | null): string {
  return centilitres === null ? '' : formatTrimmedDecimal(centilitres, 2);
}

export function toAmountText(paise: number | null): string {
  return paise === null ? '' : formatFixedDecimal(paise, 2).replace(/\.00$/, '');
}

export function toReadingText(tenths: number | null): string {
  return tenths === null ? '' : formatReading(tenths);
}

export function toPointRateText(tenThousandths: number | null): string {
  return tenThousandths === null ? '' : formatTrimmedDecimal(tenThousandths, 4);
}
