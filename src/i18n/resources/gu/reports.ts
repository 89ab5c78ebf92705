import type { Translation } from '..';

export const reports: Translation['reports'] = {
  noData: 'આ મહિને કોઈ એન્ટ્રી નથી',
  noDataHint: 'તમે લખેલાં દૂધ અને પેમેન્ટ અહીં દેખાશે. બીજા મહિના માટે તીર દબાવો.',
  chartHint: 'આંકડો જોવા પટ્ટી પર ટેપ કરો',
  thousands: '{{value}} હજાર',
  lakhs: '{{value}} લાખ',
  lastTwelveMonths: 'છેલ્લા 12 મહિના',
  value: {
    title: 'દૂધની રકમ',
    soldMore: 'ખરીદી કરતાં વેચાણ વધારે',
    boughtMore: 'વેચાણ કરતાં ખરીદી વધારે',
  },
  dues: {
    title: 'બાકી',
    top: 'આજની સૌથી વધુ બાકી',
    seeAll: 'બધા જુઓ',
    none: 'કંઈ બાકી નથી',
    noneHint: {
      toGet: 'તમારે કોઈની પાસેથી પૈસા લેવાના બાકી નથી.',
      toPay: 'તમારે કોઈને પૈસા આપવાના બાકી નથી.',
    },
    paidToday: 'છેલ્લું પેમેન્ટ આજે',
    paidDaysAgo_one: 'છેલ્લું પેમેન્ટ {{count}} દિવસ પહેલાં',
    paidDaysAgo_other: 'છેલ્લું પેમેન્ટ {{count}} દિવસ પહેલાં',
    neverPaid: 'હજી કોઈ પેમેન્ટ નથી',
    remind: '{{name}} ને યાદ અપાવો',
  },
  csv: {
    title: 'Excel માટે ફાઇલ બનાવો',
    register: '{{month}} નો ચોપડો',
    registerName: 'ચોપડો',
    saveToPhone: 'ફોનમાં સેવ કરો',
    saved: 'ફાઇલ સેવ થઈ',
    number: 'નં.',
    details: 'વિગત',
    lastPayment: 'છેલ્લું પેમેન્ટ',
  },
};
