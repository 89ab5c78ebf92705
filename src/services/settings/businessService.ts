import {
  findBusiness,
  insertBusiness,
  selectBusiness,
  updateBusiness,
} from '../../database/business';
import { insertEmptyPrices, updatePriceDefaults } from '../../database/prices';
import { insertRoutes } from '../../database/routes';
import {
  type Business,
  type BusinessSettings,
  businessSettingsSchema,
} from '../../domain/business';
import { createId } from '../../domain/ids';
import { type Shift, SHIFTS } from '../../domain/milk';
import { type PriceDefaultsChange, priceDefaultsChangeSchema } from '../../domain/prices';
import { validateInput } from '../../domain/schemas';
import { runLedgerTransaction, type ServiceContext } from '../serviceContext';

type BusinessSetup = Pick<BusinessSettings, 'name' | 'language'> & {
  prices: PriceDefaultsChange;
  /** The names of the first two routes, in the business's language. */
  routeNames: Record<Shift, string>;
};

const DEFAULT_SETTINGS = { address: null, phone: null, upiId: null, theme: 'system' } as const;

export function createBusinessService(context: ServiceContext) {
  const { database, platform } = context;
  return {
    /**
     * Opens the database if it is closed, so it must be the first call. Resolves the business, or
     * null until onboarding is finished or skipped.
     */
    async openLedger(): Promise<Business | null> {
      // The iOS Keychain outlives an uninstall, and would lock a new ledger with an old password.
      await database.openConnection(() => platform.secureStorage.clearItems());
      return database.runQuery(findBusiness);
    },

    /** Does nothing if the business exists, so that a repeated tap creates no second one. */
    createBusiness({ name, language, prices, routeNames }: BusinessSetup): Promise<void> {
      return runLedgerTransaction(context, async ({ sql, timestamp }) => {
        if (await findBusiness(sql)) {
          return;
        }
        await insertBusiness(sql, {
          ...validateInput(businessSettingsSchema, { ...DEFAULT_SETTINGS, name, language }),
          id: createId(),
          currency: 'INR',
          createdAt: timestamp,
          updatedAt: timestamp,
        });
        await insertEmptyPrices(sql, timestamp);
        await updatePriceDefaults(sql, validateInput(priceDefaultsChangeSchema, prices), timestamp);
        const routes = SHIFTS.map((shift, sortOrder) => ({
          id: createId(),
          name: routeNames[shift],
          shift,
          sortOrder,
        }));
        await insertRoutes(sql, routes);
      });
    },

    saveSettings(changes: Partial<BusinessSettings>): Promise<void> {
      return runLedgerTransaction(context, async ({ sql, timestamp }) => {
        const business = await selectBusiness(sql);
        const settings = validateInput(businessSettingsSchema, { ...business, ...changes });
        await updateBusiness(sql, { ...business, ...settings, updatedAt: timestamp });
      });
    },
  };
}
