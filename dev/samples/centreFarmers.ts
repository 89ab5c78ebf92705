import type { Customer } from '../../src/domain/customer';
import type { MilkType } from '../../src/domain/milk';
import { createSamplePhone, type SampleContext } from './sampleContext';

// prettier-ignore
const FARMER_NAMES = [
  'Baban More', 'Lata Shinde', 'Dattu Pawar', 'Savita Jadhav', 'Kisan Gaikwad', 'Vitthal Kale',
  'Sakhubai Mane', 'Tukaram Bhosale', 'Anita Thorat', 'Ganpat Salunkhe', 'Mangal Kadam',
  'Popat Nikam', 'Shankar Waghmare', 'सुभाष देशमुख', 'Rukmini Ghadge', 'Namdev Chavan',
  'Sopan Lokhande', 'Vaishali Dhumal', 'Bhau Shelke', 'Rajaram Mohite', 'Kamal Sathe',
  'Hanumant Yadav', 'Nanda Khot', 'Eknath Raut', 'Salim Mulani', 'Parvati Gore', 'Maruti Shirke',
  'Dnyaneshwar Borade',
];
const BUFFALO_FARMER_NUMBERS = [1, 4, 7, 10, 13, 16, 19, 22, 25, 27];
const TWO_MILK_FARMER_NUMBER = 24;
/** This farmer is paid by the fat and SNF formula, and all others by the charts. */
const FORMULA_FARMER_NUMBER = 1;

/** One farmer's typical delivery of one milk type. */
export type MilkSupply = {
  customer: Customer;
  milkType: MilkType;
  quantityDecilitres: number;
  fatTenths: number;
  snfTenths: number;
};

function listMilkTypes(farmerNumber: number): MilkType[] {
  if (farmerNumber === TWO_MILK_FARMER_NUMBER) {
    return ['cow', 'buffalo'];
  }
  return BUFFALO_FARMER_NUMBERS.includes(farmerNumber) ? ['buffalo'] : ['cow'];
}

export async function addFarmers({ services, random }: SampleContext): Promise<MilkSupply[]> {
  const [morningRoute, eveningRoute] = await services.routes.listRoutes();
  const supplies: MilkSupply[] = [];
  for (const [index, name] of FARMER_NAMES.entries()) {
    const farmerNumber = index + 1;
    const milkTypes = listMilkTypes(farmerNumber);
    const customer = await services.customers.addCustomer({
      name,
      type: 'seller',
      phone: createSamplePhone(farmerNumber),
      shift: 'both',
      morningRouteId: morningRoute.id,
      eveningRouteId: eveningRoute.id,
      pricingMode: farmerNumber === FORMULA_FARMER_NUMBER ? 'fatSnf' : null,
      milks: milkTypes.map(milkType => ({ milkType, customRatePaise: null })),
    });
    for (const milkType of milkTypes) {
      supplies.push({
        customer,
        milkType,
        quantityDecilitres: random.getInteger(35, 120),
        fatTenths: milkType === 'buffalo' ? random.getInteger(62, 70) : random.getInteger(36, 43),
        snfTenths: milkType === 'buffalo' ? 90 : 85,
      });
    }
  }
  return supplies;
}
