import type { Customer } from '../customer';
import { toSearchKey } from '../text';

type Identity = Pick<Customer, 'name' | 'phone'> & { number: number | null };

/** A saved customer, or with `rowNumber` an earlier row of the file. */
type KnownCustomer = Identity & { rowNumber: number | null };

export type Duplicate = { matchedField: 'name' | 'phone'; original: KnownCustomer };

export type DuplicateIndex = {
  addCustomer(customer: Identity, rowNumber: number | null): void;
  findDuplicate(customer: Identity): Duplicate | null;
  findNumberOwner(customer: Identity): KnownCustomer | null;
};

/** Two people of one village often share a name, and then their phones tell them apart. */
function haveDifferentPhones(first: Identity, second: Identity): boolean {
  return first.phone !== null && second.phone !== null && first.phone !== second.phone;
}

export function createDuplicateIndex(): DuplicateIndex {
  const customersByNameKey = new Map<string, KnownCustomer[]>();
  const customersByPhone = new Map<string, KnownCustomer>();
  const customersByNumber = new Map<number, KnownCustomer>();
  return {
    addCustomer({ name, phone, number }, rowNumber) {
      const customer = { name, phone, number, rowNumber };
      const nameKey = toSearchKey(name);
      const sameNameCustomers = customersByNameKey.get(nameKey) ?? [];
      sameNameCustomers.push(customer);
      customersByNameKey.set(nameKey, sameNameCustomers);
      if (phone !== null && !customersByPhone.has(phone)) {
        customersByPhone.set(phone, customer);
      }
      if (number !== null) {
        customersByNumber.set(number, customer);
      }
    },

    findDuplicate(customer) {
      const nameMatch = customersByNameKey
        .get(toSearchKey(customer.name))
        ?.find(known => !haveDifferentPhones(known, customer));
      if (nameMatch) {
        return { matchedField: 'name', original: nameMatch };
      }
      const phoneMatch = customer.phone === null ? null : customersByPhone.get(customer.phone);
      return phoneMatch ? { matchedField: 'phone', original: phoneMatch } : null;
    },

    findNumberOwner({ number }) {
      return number === null ? null : (customersByNumber.get(number) ?? null);
    },
  };
}
