import type { ServiceContext } from '../serviceContext';
import { createBulkEntryService } from './bulkEntryService';
import { createScheduleService } from './scheduleService';
import { createTodayService } from './todayService';

export function createRoundServices(context: ServiceContext) {
  return {
    bulkEntry: createBulkEntryService(context),
    schedules: createScheduleService(context),
    today: createTodayService(context),
  };
}
