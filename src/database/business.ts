import type { Business } from '../domain/business';
import { LedgerError } from '../domain/errors';
import type { SqlExecutor } from './sqlExecutor';

/** Resolves null until onboarding has created the business. */
export function findBusiness(sql: SqlExecutor): Promise<Business | null> {
  return sql.selectFirstRow('SELECT * FROM business');
}

export async function selectBusiness(sql: SqlExecutor): Promise<Business> {
  const business = await findBusiness(sql);
  if (!business) {
    throw new LedgerError('notFound', 'table business is empty');
  }
  return business;
}

export function insertBusiness(sql: SqlExecutor, business: Business): Promise<void> {
  return sql.insertRows('business', [business]);
}

export function updateBusiness(sql: SqlExecutor, { id, ...changes }: Business): Promise<void> {
  return sql.updateRows('business', { id }, changes);
}
