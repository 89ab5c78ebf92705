export type ReportScreenParams = {
  History: { customerId?: string };
};

export const reportScreens = {};
