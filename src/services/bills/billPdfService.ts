import { updateBill } from '../../database/bills';
import { selectBusiness } from '../../database/business';
import { formatBillNumber } from '../../domain/bills/bill';
import type { BatchFilter } from '../../domain/bills/billDraft';
import { getCustomerLanguage, type IssuedStatement } from '../../domain/bills/billStatement';
import { applyRecoveries, type Recoveries } from '../../domain/bills/payout';
import type { LanguageCode } from '../../domain/business';
import { splitIntoChunks } from '../../domain/collections';
import type { DateRange } from '../../domain/dates';
import { buildFileName } from '../../domain/fileNames';
import type { Html } from '../../domain/html';
import { getTranslator } from '../../i18n';
import type { FilePath, OutgoingFile } from '../../platform/files';
import { runLedgerTransaction, type ServiceContext } from '../serviceContext';
import { loadBatch } from './billBatchService';
import type { BillService } from './billService';
import { prepareOutgoingStatements, refreshBills } from './billStatements';
import { loadPayoutSheet, sortByCustomerNumber } from './payoutSheet';
import { renderBillPage } from './pdf/billPage';
import { renderPayoutRegister } from './pdf/payoutRegister';
import { renderDocument } from './pdf/printDocument';

const PDF_MIME_TYPE = 'application/pdf';
/** Bounds the records in memory, and lets the UI thread run between chunks. */
const BILLS_PER_CHUNK = 10;

function renderInCustomerLanguage(statement: IssuedStatement): Html {
  return renderBillPage(statement, getCustomerLanguage(statement));
}

/** Every call prints anew: a later payment, a new UPI ID or another language changes the page. */
export function createBillPdfService(context: ServiceContext, billService: BillService) {
  const { database, platform } = context;

  async function printPages(
    pages: Html[],
    pdfPath: string,
    nameParts: string[],
  ): Promise<OutgoingFile> {
    const path: FilePath = `documents/${pdfPath}`;
    await platform.pdf.renderPdf(renderDocument(nameParts.join(' '), pages), path);
    return { path, fileName: buildFileName(nameParts, 'pdf'), mimeType: PDF_MIME_TYPE };
  }

  return {
    /** `language` defaults to the customer's. */
    async createBillPdf(billId: string, language?: LanguageCode): Promise<OutgoingFile> {
      const statement = await billService.prepareOutgoingStatement(billId);
      const page = renderBillPage(statement, language ?? getCustomerLanguage(statement));
      const billNumber = formatBillNumber(statement.bill);
      const pdfPath = `bills/${billNumber}.pdf`;
      const file = await printPages([page], pdfPath, [billNumber, statement.customer.name]);
      await database.runTransaction(sql => updateBill(sql, billId, { pdfPath }));
      return file;
    },

    /** Each bill starts a page, in its customer's language. */
    async createBatchPdf(filter: BatchFilter): Promise<OutgoingFile> {
      const t = getTranslator((await database.runQuery(selectBusiness)).language);
      const { bills } = await database.runQuery(sql => loadBatch(sql, filter));
      const pages: Html[] = [];
      for (const billChunk of splitIntoChunks(bills, BILLS_PER_CHUNK)) {
        const statements = await runLedgerTransaction(context, transaction =>
          prepareOutgoingStatements(transaction, billChunk),
        );
        pages.push(...statements.map(renderInCustomerLanguage));
      }
      const { fromDate, toDate } = filter.period;
      return printPages(pages, 'bills/batch.pdf', [t('bills.title'), fromDate, toDate]);
    },

    /** Lists recorded payouts as they were paid, and pending ones with `recoveries` applied. */
    async createRegisterPdf(cycle: DateRange, recoveries: Recoveries): Promise<OutgoingFile> {
      const business = await database.runQuery(selectBusiness);
      const sheet = await runLedgerTransaction(context, async transaction => {
        const { recordedPayouts } = await loadPayoutSheet(transaction.sql, cycle);
        await refreshBills(
          transaction,
          recordedPayouts.map(payout => payout.bill),
        );
        return loadPayoutSheet(transaction.sql, cycle);
      });
      const lines = sortByCustomerNumber([
        ...sheet.recordedPayouts,
        ...applyRecoveries(sheet.pendingPayouts, recoveries),
      ]);
      const page = renderPayoutRegister(business, cycle, lines);
      const title = getTranslator(business.language)('payout.register.title');
      return printPages([page], 'bills/register.pdf', [title, cycle.fromDate, cycle.toDate]);
    },
  };
}
