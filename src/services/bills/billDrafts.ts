import { selectTotalsByCustomer } from '../../database/billTotals';
import type { SqlExecutor } from '../../database/sqlExecutor';
import { calculateBillFigures } from '../../domain/bills/bill';
import type { BillDraft, BillTarget } from '../../domain/bills/billDraft';
import { getPeriodKey } from '../../domain/bills/billPeriods';
import { groupBy } from '../../domain/collections';
import { getRangeAfter } from '../../domain/dates';

/** Adds totals and figures to each target, in order, with two statements for each distinct period. */
export async function loadBillDrafts<Target extends BillTarget>(
  sql: SqlExecutor,
  targets: Target[],
): Promise<(Target & BillDraft)[]> {
  const drafts = new Map<Target, Target & BillDraft>();
  for (const periodTargets of groupBy(targets, target => getPeriodKey(target.period)).values()) {
    const { period } = periodTargets[0];
    const customerIds = periodTargets.map(target => target.customer.id);
    const periodTotals = await selectTotalsByCustomer(sql, customerIds, period);
    const laterTotals = await selectTotalsByCustomer(
      sql,
      customerIds,
      getRangeAfter(period.toDate),
    );
    for (const target of periodTargets) {
      const { customer } = target;
      const totals = periodTotals[customer.id];
      const figures = calculateBillFigures(customer, totals, laterTotals[customer.id]);
      drafts.set(target, { ...target, totals, figures });
    }
  }
  return targets.flatMap(target => drafts.get(target) ?? []);
}
