import type { TFunction } from 'i18next';

const THOUSAND = 1000;
const LAKH = 100_000;
const ROUND_FACTORS = [10, 12, 16, 20, 24, 30, 40, 50, 60, 80];

/** Returns a round number, at least `largestValue`, whose half is round too. */
export function getAxisMaximum(largestValue: number): number {
  const unit = 10 ** Math.max(Math.floor(Math.log10(largestValue)) - 1, 0);
  return (ROUND_FACTORS.find(factor => factor * unit >= largestValue) ?? 100) * unit;
}

export function formatAxisValue(t: TFunction, value: number): string {
  if (value >= LAKH) {
    return t('reports.lakhs', { value: value / LAKH });
  }
  return value >= THOUSAND ? t('reports.thousands', { value: value / THOUSAND }) : String(value);
}
