import fc from 'fast-check';

import { runAccrual } from '@/services/accrual';
import { createServiceContext } from '@/services/context';

import { defineCommand, NO_INPUT, type System } from './defineCommand';
import { selectNoTarget } from './targets';
import * as rules from '../model/accrual';
import { type EpochDay, formatDay, listDays } from '../model/calendar';
import type { Model } from '../model/state';

/** Both ends of a day, and the hours that daylight saving time skips or repeats. */
const localTimeArbitrary = fc.constantFrom('12:00:00', '00:00:00', '01:30:00', '02:30:00', '23:59:59');

function setClock({ platform }: System, day: EpochDay, localTime: string): void {
  platform.clock.setNow(new Date(`${formatDay(day)}T${localTime}`));
}

function setToday(model: Model, day: EpochDay): void {
  model.today = day;
}

/** A clock change runs no accrual, so the commands that follow it find accrual pending. */
function defineClockCommand(
  name: string,
  weight: number,
  origin: 'today' | 'lastAccrualDay',
  dayOffset: fc.Arbitrary<number>,
) {
  return defineCommand({
    name,
    weight,
    input: fc.record({ dayOffset, localTime: localTimeArbitrary }),
    selectTarget: (model, _, input) => model[origin] + input.dayOffset,
    callApp: (system, day, { localTime }) => setClock(system, day, localTime),
    updateModel: setToday,
  });
}

/** The forward ranges surround the 24-payment limit of a weekly and of a monthly allowance. */
const longDayOffsetArbitrary = fc.oneof(
  { weight: 10, arbitrary: fc.integer({ min: 165, max: 190 }) },
  { weight: 1, arbitrary: fc.integer({ min: 730, max: 790 }) },
  { weight: 16, arbitrary: fc.integer({ min: -200, max: -10 }) },
);

export const DEVICE_COMMANDS = [
  defineClockCommand('moveClockForward', 14, 'today', fc.nat(4)),
  defineClockCommand('moveClockBackward', 4, 'today', fc.integer({ min: -5, max: -1 })),
  defineClockCommand('moveClockByMonths', 1, 'today', longDayOffsetArbitrary),
  defineClockCommand('correctClock', 10, 'lastAccrualDay', fc.nat(3)),
  defineCommand({
    name: 'moveClockToAllowanceDay',
    weight: 2,
    input: localTimeArbitrary,
    selectTarget: ({ today, children }) =>
      listDays(today + 1, today + 7).find((day) => children.some((child) => rules.isAllowanceDue(child, day))),
    callApp: setClock,
    updateModel: setToday,
  }),
  defineCommand({
    name: 'runAccrual',
    weight: 3,
    input: NO_INPUT,
    selectTarget: selectNoTarget,
    callApp: ({ context }) => runAccrual(context),
    updateModel: rules.runAccrual,
  }),
  defineCommand({
    name: 'restartApp',
    weight: 3,
    input: NO_INPUT,
    selectTarget: selectNoTarget,
    callApp: (system) => {
      const { database } = system.platform;
      database.loadBytes(database.exportBytes());
      system.context = createServiceContext(system.platform);
      runAccrual(system.context);
    },
    updateModel: rules.runAccrual,
  }),
];
