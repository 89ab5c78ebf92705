import type { ServiceContext } from '../serviceContext';
import { createScheduleService } from './scheduleService';
import { createTodayService } from './todayService';

export function createRoundServices(context: ServiceContext) {
  return {
    schedules: createScheduleService(context),
    today: createTodayService(context),
  };
}
