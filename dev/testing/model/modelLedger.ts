// The ledger's rules over plain arrays. It imports nothing from the app, and stores no total.

const RECEIVABLE_SIGNS = { sale: 1, charge: 1, paid: 1, purchase: -1, credit: -1, received: -1 };

export function createModelLedger(today, customers) {
  return {
    today,
    sellRatePaise: 6000,
    customers: customers.map(({ id, type }) => ({ id, type, openingPaise: 0 })),
    records: [],
    bills: [],
  };
}

function sumField(items, key) {
  return items.reduce((total, item) => total + item[key], 0);
}

function divideHalfUp(dividend, divisor) {
  return Number((2n * BigInt(dividend) + BigInt(divisor)) / (2n * BigInt(divisor)));
}

/** Sales are flat, and purchases pay ₹8.7516 a fat point. */
export function calculateRatePaise(model, { kind, fatTenths }) {
  return kind === 'sale' ? model.sellRatePaise : divideHalfUp(fatTenths * 87_516, 1000);
}

export function calculateAmountPaise({ quantityCentilitres, ratePaise }) {
  return divideHalfUp(quantityCentilitres * ratePaise, 100);
}

function sumSignedPaise(records) {
  return records.reduce(
    (total, record) => total + RECEIVABLE_SIGNS[record.kind] * record.amountPaise,
    0,
  );
}

function listRecords(model, customer) {
  return model.records.filter(record => record.customerId === customer.id);
}

export function calculateReceivablePaise(model, customer) {
  return customer.openingPaise + sumSignedPaise(listRecords(model, customer));
}

export function calculateBillFigures(model, { customer, fromDate, toDate }) {
  const sign = customer.type === 'buyer' ? 1 : -1;
  const records = listRecords(model, customer);
  // Adding 0 turns -0 into 0.
  const calculateBalancePaise = isIncluded =>
    sign * (customer.openingPaise + sumSignedPaise(records.filter(isIncluded))) + 0;

  const closingBalancePaise = calculateBalancePaise(record => record.date <= toDate);
  const laterCredits = records
    .filter(record => record.date > toDate)
    .filter(record => record.recordType === 'payment' || RECEIVABLE_SIGNS[record.kind] !== sign);
  const creditPaise = Math.max(
    Math.min(-sign * sumSignedPaise(laterCredits), closingBalancePaise),
    0,
  );
  return {
    previousBalancePaise: calculateBalancePaise(record => record.date < fromDate),
    closingBalancePaise,
    currentDuePaise: closingBalancePaise - creditPaise,
  };
}

export function listOpenBills(model, customerId) {
  return model.bills.filter(bill => bill.customer.id === customerId && !bill.isCancelled);
}

export function outdateBills(model, customerId, date) {
  for (const bill of listOpenBills(model, customerId)) {
    bill.isOutdated ||= bill.toDate >= date;
  }
}

/** Returns the error code with which the bill is refused, if any. */
export function findBillErrorCode(model, { customer, fromDate, toDate }) {
  if (
    listOpenBills(model, customer.id).some(
      bill => bill.fromDate <= toDate && bill.toDate >= fromDate,
    )
  ) {
    return 'periodOverlap';
  }
  const isBillable = listRecords(model, customer).some(
    ({ recordType, date }) => recordType !== 'payment' && date >= fromDate && date <= toDate,
  );
  return isBillable ? undefined : 'emptyPeriod';
}

/** An outdated or cancelled bill keeps old figures, so only its status is described. */
export function describeBill(model, bill) {
  if (bill.isCancelled) {
    return { status: 'cancelled' };
  }
  if (bill.isOutdated) {
    return { status: 'outdated' };
  }
  const figures = calculateBillFigures(model, bill);
  return { ...figures, status: figures.currentDuePaise > 0 ? 'unpaid' : 'paid' };
}

export function describeMonth(model, month) {
  const listKind = kind =>
    model.records.filter(record => record.kind === kind && record.date.startsWith(month));
  const sumMilk = kind => ({
    quantityCentilitres: sumField(listKind(kind), 'quantityCentilitres'),
    amountPaise: sumField(listKind(kind), 'amountPaise'),
  });
  const purchase = sumMilk('purchase');
  const weightedFat = listKind('purchase').reduce(
    (total, entry) => total + entry.fatTenths * entry.quantityCentilitres,
    0,
  );
  return {
    milk: {
      sale: sumMilk('sale'),
      purchase,
      averageFatTenths:
        weightedFat > 0 ? divideHalfUp(weightedFat, purchase.quantityCentilitres) : null,
    },
    paymentsPaise: {
      received: sumField(listKind('received'), 'amountPaise'),
      paid: sumField(listKind('paid'), 'amountPaise'),
    },
  };
}
