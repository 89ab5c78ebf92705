import type { TFunction } from 'i18next';

import { isSamePeriod } from '../../../domain/bills/billPeriods';
import { type PayoutLine, sumPayoutLines } from '../../../domain/bills/payout';
import type { Business } from '../../../domain/business';
import type { DateRange } from '../../../domain/dates';
import { buildHtml, type Html, renderHeadingRow, renderRow } from '../../../domain/html';
import {
  formatExactAmount,
  formatExactRupees,
  formatFixedDecimal,
} from '../../../domain/numberFormat';
import { getTranslator } from '../../../i18n';
import { formatDateRange } from '../../../i18n/formatters';
import { renderBanner, renderLetterhead } from './printDocument';

/** Signs the amount by its effect on the payment, so that each row adds up from left to right. */
function formatChange(paise: number): string {
  if (paise === 0) {
    return '–';
  }
  return `${paise > 0 ? '+' : '−'}${formatExactAmount(Math.abs(paise))}`;
}

function listFigureCells(lines: PayoutLine[]): (Html | string)[] {
  const totals = sumPayoutLines(lines);
  return [
    formatFixedDecimal(totals.centilitres, 2),
    formatExactAmount(totals.milkPaise),
    formatChange(-totals.deductionsPaise),
    formatChange(totals.carryOverPaise),
    formatChange(-totals.recoveredPaise),
    buildHtml`<b>${formatExactAmount(totals.paidPaise)}</b>`,
    totals.remainingAdvancePaise > 0 ? formatExactAmount(totals.remainingAdvancePaise) : '–',
  ];
}

function renderFarmerRow(t: TFunction, cycle: DateRange, line: PayoutLine): Html {
  const { customer, period } = line;
  const periodNote =
    !isSamePeriod(period, cycle) && buildHtml`<p class="muted">${formatDateRange(t, period)}</p>`;
  const farmerCell = buildHtml`<b>${customer.number}</b> ${customer.name}${periodNote}`;
  return renderRow([farmerCell, ...listFigureCells([line]), '']);
}

export function renderPayoutRegister(
  business: Business,
  cycle: DateRange,
  lines: PayoutLine[],
): Html {
  const t = getTranslator(business.language);
  const { farmerCount, paidPaise } = sumPayoutLines(lines);
  const banner = renderBanner({
    title: formatDateRange(t, cycle),
    caption: t('payout.farmerCount', { count: farmerCount }),
    amountLabel: t('ledger.total'),
    amountText: formatExactRupees(paidPaise),
  });
  const headings = renderHeadingRow([
    t('payout.register.farmer'),
    t('ledger.litres'),
    t('payout.milkAmount'),
    t('payout.deductions'),
    t('payout.register.carryOver'),
    t('bills.lines.advanceRecovered'),
    t('payout.register.payment'),
    t('bills.lines.advanceRemaining'),
    t('payout.register.signature'),
  ]);
  return buildHtml`<article lang="${business.language}">
    ${renderLetterhead(business, t('payout.register.title'), '')}
    ${banner}
    <table class="grid register">
      <thead>${headings}</thead>
      <tbody>
        ${lines.map(line => renderFarmerRow(t, cycle, line))}
        ${renderHeadingRow([t('ledger.total'), ...listFigureCells(lines), ''])}
      </tbody>
    </table>
  </article>`;
}
