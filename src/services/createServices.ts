import { createAccountServices } from './account';
import { createBackupServices } from './backup';
import { createBillServices } from './bills';
import { createCustomerServices } from './customers';
import { createRecordServices } from './records';
import { createReportServices } from './reports';
import { createRoundServices } from './rounds';
import type { ServiceContext } from './serviceContext';
import { createSettingsServices } from './settings';

export function createServices(context: ServiceContext) {
  const accountServices = createAccountServices(context);
  return {
    ...accountServices,
    ...createBackupServices(context, accountServices.session),
    ...createBillServices(context),
    ...createCustomerServices(context),
    ...createRecordServices(context),
    ...createReportServices(context),
    ...createRoundServices(context),
    ...createSettingsServices(context),
  };
}

export type Services = ReturnType<typeof createServices>;
