export type ReportScreenParams = {
  History: { customerId?: string };
  Dues: { direction: 'toGet' | 'toPay' };
};

export const reportScreens = {};
