import { findNextUnsentBill, getListedAmountPaise, isSendingInProgress } from '../bill';

const EARLIER = '2027-01-08T01:00:00.000Z';
const LATER = '2027-01-08T01:05:00.000Z';

it.each([
  ['the first when none is sent', [null, null, null], 0],
  ['the one after the last sent, past a skipped one', [EARLIER, null, LATER, null], 3],
  ['a skipped one at the end of the list', [EARLIER, null, LATER], 1],
  ['undefined when all are sent', [EARLIER, LATER], undefined],
])('the next bill to send is %s', (_description, sentTimes, expectedIndex) => {
  const bills = sentTimes.map((sentAt, index) => ({ sentAt, index }));

  expect(findNextUnsentBill(bills)?.index).toBe(expectedIndex);
});

it.each([
  [1, '2027-01-08', true],
  [1, '2027-01-09', false],
  [2, '2027-01-08', false],
])(
  'with %i of 2 bills sent on 8 January, sending on %s is in progress: %s',
  (sentCount, today, expected) => {
    expect(isSendingInProgress({ billCount: 2, sentCount, lastSentAt: LATER }, today)).toBe(
      expected,
    );
  },
);

it.each([
  ['with a previous balance lists all that was paid', 43_450, 43_450],
  ['in advance lists the period’s total', -5000, 18_450],
])('a bill paid %s', (_description, closingBalancePaise, expectedPaise) => {
  const bill = {
    closingBalancePaise,
    milkTotalPaise: 18_000,
    adjustmentsTotalPaise: 450,
    currentDuePaise: 0,
    payoutPaidPaise: null,
  };

  expect(getListedAmountPaise(bill)).toBe(expectedPaise);
});
