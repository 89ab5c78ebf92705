import type { Control } from 'react-hook-form';
import * as v from 'valibot';

import { addDays, type LedgerDate } from '../../domain/dates';
import { allowEmpty, allowZero, parseQuantityCentilitres } from '../../domain/inputParsers';
import { toQuantityText } from '../../domain/numberFormat';
import {
  ALL_WEEKDAYS_MASK,
  isDeliveryDay,
  type UsualQuantity,
  usualQuantitySchema,
} from '../../domain/rounds/schedule';
import { createFieldSchema } from '../../domain/schemas';
import type { ScheduleSlot } from '../../services/rounds/scheduleService';

const slotFormSchema = v.pipe(
  v.object({
    ...v.pick(usualQuantitySchema, ['shift', 'milkType', 'frequency', 'startDate']).entries,
    quantity: createFieldSchema(allowEmpty(allowZero(parseQuantityCentilitres))),
    weekdayMask: v.number(),
  }),
  v.check(slot => !slot.quantity || slot.frequency !== 'weekdays' || slot.weekdayMask !== 0),
);

export const scheduleFormSchema = v.object({ slots: v.array(slotFormSchema) });

type ScheduleFormInput = v.InferInput<typeof scheduleFormSchema>;
export type ScheduleFormOutput = v.InferOutput<typeof scheduleFormSchema>;
export type ScheduleControl = Control<ScheduleFormInput, unknown, ScheduleFormOutput>;

export function toScheduleFormInput(slots: ScheduleSlot[], today: LedgerDate): ScheduleFormInput {
  return {
    slots: slots.map(({ shift, milkType, usualQuantity }) => {
      const isOffToday = usualQuantity !== null && !isDeliveryDay(usualQuantity, today);
      return {
        shift,
        milkType,
        quantity: toQuantityText(usualQuantity?.quantityCentilitres ?? null),
        frequency: usualQuantity?.frequency ?? 'daily',
        weekdayMask: usualQuantity?.frequency === 'weekdays' ? usualQuantity.weekdayMask : 0,
        startDate: isOffToday ? addDays(today, 1) : today,
      };
    }),
  };
}

/** A slot whose quantity is empty or zero has no usual quantity. */
export function toUsualQuantities({ slots }: ScheduleFormOutput): UsualQuantity[] {
  return slots.flatMap(({ quantity, ...slot }) => {
    const weekdayMask = slot.frequency === 'weekdays' ? slot.weekdayMask : ALL_WEEKDAYS_MASK;
    return quantity ? [{ ...slot, weekdayMask, quantityCentilitres: quantity }] : [];
  });
}
