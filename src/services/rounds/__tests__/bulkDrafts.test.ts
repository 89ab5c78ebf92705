import { buildSale, createLedgerWithBuyer, TODAY } from '../../../../dev/testing/testLedger';
import {
  loadRowStates,
  MORNING_ROUND,
  saveFirstDraft,
  YESTERDAY,
} from '../../../../dev/testing/testRounds';

describe('drafts', () => {
  it('applies a draft to its own date only', async () => {
    const { services } = await createLedgerWithBuyer();

    await saveFirstDraft(services, { quantity: '3' });

    const states = await loadRowStates(services, { date: YESTERDAY });
    expect(states).toMatchObject([{ row: { draft: null } }]);
  });

  it('does not apply a draft over an entry saved after it', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    await saveFirstDraft(services, { quantity: '3' });

    await services.milkEntries.saveEntry(buildSale(buyer));

    expect(await loadRowStates(services)).toMatchObject([{ text: { quantity: '2.5' } }]);
  });

  it('drops the draft of a row typed back to its saved value', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    await services.milkEntries.saveEntry(buildSale(buyer));
    await saveFirstDraft(services, { quantity: '3' });

    await saveFirstDraft(services, { quantity: '2.5' });

    expect(await loadRowStates(services)).toMatchObject([{ row: { draft: null } }]);
  });

  it('keeps the drafts of another route when a route is saved', async () => {
    const { services } = await createLedgerWithBuyer();
    await services.customers.addCustomer({ name: 'Sunita' });
    await saveFirstDraft(services, { quantity: '3' });

    const round = { ...MORNING_ROUND, routeFilter: 'none' };
    await services.bulkEntry.saveRound(round, { '2-mixed': { quantity: '1' } });

    const states = await loadRowStates(services);
    expect(states.map(state => state.text.quantity)).toEqual(['3', '1']);
  });
});

describe('unsaved round', () => {
  it('is the route of the drafted row', async () => {
    const { services, morningRoute } = await createLedgerWithBuyer();

    await saveFirstDraft(services, { quantity: '3' });

    expect(await services.bulkEntry.findUnsavedRound(TODAY)).toEqual({
      round: { date: '2027-01-08', shift: 'morning', routeFilter: morningRoute.id },
      draftCount: 1,
    });
  });

  it('is null once an entry is saved over the draft', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    await saveFirstDraft(services, { quantity: '3' });

    await services.milkEntries.saveEntry(buildSale(buyer));

    expect(await services.bulkEntry.findUnsavedRound(TODAY)).toBeNull();
  });
});
