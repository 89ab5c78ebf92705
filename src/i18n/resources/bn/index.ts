import { account } from './account';
import { backup } from './backup';
import { bills } from './bills';
import { bulkEntry } from './bulkEntry';
import { calendar } from './calendar';
import { common } from './common';
import { customerImport } from './customerImport';
import { customers } from './customers';
import { entries } from './entries';
import { history } from './history';
import { input } from './input';
import { ledger } from './ledger';
import { onboarding } from './onboarding';
import { payout } from './payout';
import { prices } from './prices';
import { queue } from './queue';
import { rateCharts } from './rateCharts';
import { reports } from './reports';
import { routes } from './routes';
import { schedule } from './schedule';
import { security } from './security';
import { settings } from './settings';
import { spreadsheet } from './spreadsheet';
import { storage } from './storage';
import { today } from './today';

export const bn = {
  account,
  backup,
  bills,
  bulkEntry,
  calendar,
  common,
  customerImport,
  customers,
  entries,
  history,
  input,
  ledger,
  onboarding,
  payout,
  prices,
  queue,
  rateCharts,
  reports,
  routes,
  schedule,
  security,
  settings,
  spreadsheet,
  storage,
  today,
};
