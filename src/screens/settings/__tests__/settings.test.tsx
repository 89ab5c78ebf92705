import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import {
  enterText,
  launchApp,
  pressTestId,
  selectPickerOption,
  typeOnKeypad,
  waitUntilRemoved,
} from '../../../../dev/testing/appDriver';
import { openSetting } from '../../../../dev/testing/appSteps';
import {
  buildSale,
  createLedgerWithBuyer,
  createTestLedger,
} from '../../../../dev/testing/testLedger';
import { createTestPlatform } from '../../../../dev/testing/testPlatform';
import packageJson from '../../../../package.json';
import { createServices } from '../../../services/createServices';
import { createServiceContext } from '../../../services/serviceContext';

describe('onboarding', () => {
  async function openPricesStep() {
    const platform = createTestPlatform();
    await launchApp(platform);
    await pressTestId('onboarding-next');
    await enterText('businessName', 'Gokul Dairy');
    await pressTestId('onboarding-next');
    return platform;
  }

  async function readLedgerAfterOnboarding(platform) {
    await screen.findByTestId('tab-today');
    const services = createServices(createServiceContext(platform));
    return {
      business: await services.business.openLedger(),
      prices: await services.prices.getDefaults(),
      routes: await services.routes.listRoutes(),
    };
  }

  it("preselects the phone's language", async () => {
    const platform = createTestPlatform();
    platform.locale = { getLanguageCodes: () => ['kn', 'hi'] };

    await launchApp(platform);

    expect(screen.getByTestId('language-hi')).toBeChecked();
  });

  it('applies a language as soon as its tile is pressed', async () => {
    await launchApp(createTestPlatform());

    await pressTestId('language-hi');

    expect(screen.getByText('अपनी भाषा चुनें')).toBeOnTheScreen();
  });

  it('names the first routes in the chosen language', async () => {
    const platform = createTestPlatform();
    await launchApp(platform);

    await pressTestId('language-hi');
    await pressTestId('onboarding-skip');

    const { routes } = await readLedgerAfterOnboarding(platform);
    expect(routes.map(route => route.name)).toEqual(['सुबह', 'शाम']);
  });

  it('saves the business name and the selling price', async () => {
    const platform = await openPricesStep();

    await typeOnKeypad('sellRate', '60');
    await pressTestId('onboarding-finish');

    expect(await readLedgerAfterOnboarding(platform)).toMatchObject({
      business: { name: 'Gokul Dairy' },
      prices: { milkPrices: { mixed: { sellRatePaise: 6000, buyRatePaise: null } } },
    });
  });

  it('saves the buying mode with its rates', async () => {
    const platform = await openPricesStep();

    await pressTestId('isBuying');
    await selectPickerOption('buyPricingMode', 'By fat and SNF');
    await enterText('fatRate', '7');
    await enterText('snfRate', '3');
    await pressTestId('onboarding-finish');

    expect((await readLedgerAfterOnboarding(platform)).prices).toMatchObject({
      buyPricingMode: 'fatSnf',
      milkPrices: { mixed: { fatRateTenThousandths: 70_000, snfRateTenThousandths: 30_000 } },
    });
  });

  it('keeps the valid values when skipped with an invalid one', async () => {
    const platform = await openPricesStep();

    await enterText('sellRate', '60');
    await pressTestId('isBuying');
    await enterText('buyRate', '0');
    await pressTestId('onboarding-skip');

    expect(await readLedgerAfterOnboarding(platform)).toMatchObject({
      business: { name: 'Gokul Dairy' },
      prices: { milkPrices: { mixed: { sellRatePaise: 6000, buyRatePaise: null } } },
    });
  });

  it('keeps the typed price when the disk is full', async () => {
    const platform = await openPricesStep();
    platform.database.failStatement(/^INSERT INTO routes/);

    await enterText('sellRate', '60');
    await pressTestId('onboarding-finish');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByTestId('sellRate')).toHaveDisplayValue('60');
  });

  it('returns from the restore offer to the language step', async () => {
    await launchApp(createTestPlatform());

    await pressTestId('onboarding-restore');
    await pressTestId('back');

    expect(screen.getByText('Choose your language')).toBeOnTheScreen();
  });

  it("returns to the previous step on Android's back button", async () => {
    await launchApp(createTestPlatform());
    const replacedOs = jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressTestId('onboarding-next');
    replacedOs.restore();

    const [, pressBackButton] = addEventListener.mock.lastCall;
    await act(async () => pressBackButton());

    expect(screen.getByText('Choose your language')).toBeOnTheScreen();
  });
});

describe('business details', () => {
  it('saves a pasted phone number as ten digits', async () => {
    const { services } = await openSetting(await createTestLedger(), 'business-details');

    await enterText('phone', '+91 90000 00001');
    await pressTestId('save');
    await waitUntilRemoved('save');

    expect(await services.business.openLedger()).toMatchObject({ phone: '9000000001' });
  });

  it('asks before leaving with unsaved changes', async () => {
    await openSetting(await createTestLedger(), 'business-details');

    await enterText('name', 'Gokul Dairy');
    await pressTestId('back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('keeps the typed text when the disk is full', async () => {
    const { platform } = await openSetting(await createTestLedger(), 'business-details');
    platform.database.failStatement(/^UPDATE business/);

    await enterText('name', 'Gokul Dairy');
    await pressTestId('save');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByTestId('name')).toHaveDisplayValue('Gokul Dairy');
  });
});

describe('preferences', () => {
  it('acceptance check 12: switches to Hindi without a restart and leaves the data unchanged', async () => {
    const ledger = await createLedgerWithBuyer();
    const { services, buyer } = ledger;
    await services.milkEntries.saveEntry(buildSale(buyer));
    await openSetting(ledger, 'language');

    await pressTestId('language-hi');

    expect(await screen.findByRole('heading', { name: 'भाषा' })).toBeOnTheScreen();
    await pressTestId('back');
    expect(await screen.findByTestId('open-routes')).toHaveTextContent(/2 रूट/);
    await pressTestId('tab-today');
    expect(screen.getByTestId('tab-today')).toHaveTextContent(/आज/);
    expect(await screen.findByText('Ramesh')).toBeOnTheScreen();
    expect(
      screen.queryAllByText(/Today|Customers|Reports|Settings|Bulk entry|January/),
    ).toHaveLength(0);
    expect(await services.customers.listCustomers()).toMatchObject([
      { name: 'Ramesh', receivablePaise: 15_000 },
    ]);
  });

  it('applies the chosen theme to native controls', async () => {
    const { platform } = await createTestLedger();
    const setTheme = jest.spyOn(platform.appearance, 'setTheme');
    await launchApp(platform);
    await pressTestId('tab-settings');

    await pressTestId('theme-dark');

    await waitFor(() => expect(setTheme).toHaveBeenLastCalledWith('dark'));
  });

  it('stores the chosen theme', async () => {
    const { platform, services } = await createTestLedger();
    await launchApp(platform);
    await pressTestId('tab-settings');

    await pressTestId('theme-dark');
    await screen.findByRole('radio', { name: /Dark/, checked: true });

    expect(await services.business.openLedger()).toMatchObject({ theme: 'dark' });
  });
});

describe('routes', () => {
  async function moveSecondCustomerUp() {
    const ledger = await createLedgerWithBuyer();
    const { services, morningRoute } = ledger;
    const customer = await services.customers.addCustomer({
      name: 'Sunita',
      morningRouteId: morningRoute.id,
    });
    await openSetting(ledger, 'routes');
    await pressTestId(`open-route-${morningRoute.id}`);
    await pressTestId(`order-row-${customer.id}`);
    await pressTestId('move-up');
    return { services, customer };
  }

  it('shows a taken name under its field', async () => {
    await openSetting(await createTestLedger(), 'routes');

    await pressTestId('add-route');
    await enterText('name', 'morning');
    await pressTestId('save');

    expect(
      await screen.findByText('This shift already has a route with that name.'),
    ).toBeOnTheScreen();
  });

  it('saves an order that was set with the arrows', async () => {
    const { services, customer } = await moveSecondCustomerUp();

    await pressTestId('save');
    await waitUntilRemoved('save');

    expect(await services.customers.getCustomer(customer.id)).toMatchObject({ morningPosition: 0 });
  });

  it('announces a new position to screen readers', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    await moveSecondCustomerUp();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Sunita, 1 of 2');
  });
});

describe('about', () => {
  it('shows the version of package.json', async () => {
    await openSetting(await createTestLedger(), 'about');

    expect(await screen.findByText(`Version ${packageJson.version}`)).toBeOnTheScreen();
  });
});
