import type { TFunction } from 'i18next';

import { sumBy } from '../../../domain/arithmetic';
import { formatBillNumber } from '../../../domain/bills/bill';
import {
  findUpiRequest,
  type IssuedStatement,
  listMilkGroups,
} from '../../../domain/bills/billStatement';
import { drawQrCode } from '../../../domain/bills/qrCode';
import { listUnitemizedRecords } from '../../../domain/bills/statementSummary';
import { buildUpiUri, type UpiRequest } from '../../../domain/bills/upi';
import type { LanguageCode } from '../../../domain/business';
import { listDates } from '../../../domain/dates';
import { buildHtml, type Html, renderHeadingRow, renderRow } from '../../../domain/html';
import { formatExactRupees } from '../../../domain/numberFormat';
import type { TypedRecord } from '../../../domain/records';
import { getTranslator } from '../../../i18n';
import {
  describeAverages,
  describeMilkGroup,
  describeMoneyRecord,
  describeStatement,
  formatLineAmount,
  type StatementText,
} from '../../../i18n/billText';
import { formatDateRange, formatFullDate, joinDetails } from '../../../i18n/formatters';
import { countTableRows, renderMilkTables } from './milkTables';
import { renderBanner, renderLetterhead } from './printDocument';

/** Above this many day rows and summary lines, the page needs tighter rows to stay one page. */
const MAX_SPACIOUS_ROW_COUNT = 22;

function renderUpiBlock(t: TFunction, request: UpiRequest): Html {
  const { viewBox, path } = drawQrCode(buildUpiUri(request));
  return buildHtml`<div class="upi row">
    <svg viewBox="${viewBox}" shape-rendering="crispEdges"><path d="${path}"/></svg>
    <div>
      <p><b>${t('bills.upi.scanToPay')}</b></p>
      <p class="muted">${t('bills.upi.anyApp')}</p>
      <p>${request.upiId}</p>
    </div>
  </div>`;
}

function renderSummary({ lines, total, remainingAdvance }: StatementText): Html {
  return buildHtml`<table class="summary">
    ${lines.map(line => renderRow([line.label, formatLineAmount(line)]))}
    ${renderHeadingRow([total.label, formatLineAmount(total)])}
    ${remainingAdvance && renderRow([remainingAdvance.label, formatLineAmount(remainingAdvance)])}
  </table>`;
}

function renderRecordTable(t: TFunction, records: TypedRecord[]): Html {
  const rows = records.map(record =>
    renderRow([describeMoneyRecord(t, record), formatExactRupees(record.amountPaise)]),
  );
  return buildHtml`<h3>${t('bills.statement.moneyRecords')}</h3><table class="grid">${rows}</table>`;
}

export function renderBillPage(statement: IssuedStatement, language: LanguageCode): Html {
  const t = getTranslator(language);
  const { business, customer, period, bill } = statement;
  const text = describeStatement(t, statement);
  const dates = listDates(period);
  const groups = listMilkGroups(statement);
  const records = listUnitemizedRecords(statement);
  const upiRequest = findUpiRequest(statement);
  const rowCount =
    sumBy(groups, group => countTableRows(group, dates)) + records.length + text.lines.length;

  const billCaption = joinDetails(formatBillNumber(bill), formatFullDate(t, bill.issueDate));
  const banner = renderBanner({
    title: customer.name,
    caption: joinDetails(
      t('ledger.customerNumber', { number: customer.number }),
      formatDateRange(t, period),
    ),
    amountLabel: text.total.label,
    amountText: formatLineAmount(text.total),
  });
  const milkSections = groups.map(
    group => buildHtml`<h3 class="row">
      ${describeMilkGroup(t, statement, group)}
      <span class="muted">${describeAverages(t, group)}</span>
    </h3>
    ${renderMilkTables(t, group, dates)}`,
  );
  return buildHtml`<article lang="${language}" class="${rowCount > MAX_SPACIOUS_ROW_COUNT && 'compact'}">
    ${renderLetterhead(business, text.title, billCaption)}
    ${banner}
    ${milkSections}
    ${records.length > 0 && renderRecordTable(t, records)}
    <section class="closing columns">
      <div>${upiRequest && renderUpiBlock(t, upiRequest)}</div>
      ${renderSummary(text)}
    </section>
  </article>`;
}
