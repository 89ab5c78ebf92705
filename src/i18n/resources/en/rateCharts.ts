export const rateCharts = {};
