export const rateCharts = {
  title: 'Rate charts',
  subtitle: 'Your dairy’s rate for each fat reading',
};
