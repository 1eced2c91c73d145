import * as fc from 'fast-check';

import {
  ACTION_ROUTE,
  createHtmlFault,
  createProblemFault,
  type Fault,
  POLL_ROUTE,
  SOCKET_ROUTE,
} from '../../harness/network';

const createCommand = <Type extends string, Fields extends object>(
  type: Type,
  weight: number,
  fields: fc.Arbitrary<Fields>
) => ({ weight, arbitrary: fields.map((values) => ({ type, ...values })) });

const noFields = fc.constant({});
/** Selects an element of a list whose length is known only during the run. */
const indexField = fc.record({ index: fc.nat(20) });

const faultFields = fc.record({
  fault: fc.constantFrom<Fault>(
    { type: 'refuse' },
    { type: 'stall' },
    { type: 'loseResponse' },
    { type: 'delayRequest', delayMs: 8000 },
    { type: 'delayResponse', delayMs: 7000 },
    { type: 'delayResponse', delayMs: 12_000 },
    createHtmlFault(200),
    createHtmlFault(403),
    createProblemFault(503, 'unavailable')
  ),
  route: fc.constantFrom(undefined, undefined, SOCKET_ROUTE, POLL_ROUTE, ACTION_ROUTE),
  count: fc.constantFrom(1, 4, Infinity),
  socket: fc.constantFrom('keep', 'close', 'stall'),
});

const actionFields = fc.record({
  index: fc.nat(20),
  buttons: fc.array(
    fc.constantFrom('responder', 'withdraw', 'medicalNeeded', 'policeNeeded', 'resolve'),
    { minLength: 1, maxLength: 3 }
  ),
});

const alarmFields = fc.record({
  control: fc.constantFrom('respondToAlarm', 'viewAlarm', 'silenceAlarm'),
});

const timeFields = fc.record({
  durationMs: fc.constantFrom(300, 1000, 1000, 6000, 6000, 16_000, 16_000, 181_000),
});

export const commandArbitrary = fc.oneof(
  createCommand('triggerSos', 4, fc.record({ hasPush: fc.boolean() })),
  createCommand('movePerson', 1, indexField),
  createCommand('cancelSos', 2, indexField),
  createCommand('deliverPush', 2, indexField),
  createCommand('deliverOldVersion', 2, indexField),
  createCommand('tapAlarm', 4, alarmFields),
  createCommand('tapActions', 4, actionFields),
  createCommand('addFault', 4, faultFields),
  createCommand('stallSocket', 2, noFields),
  createCommand('recover', 2, fc.record({ hasNetworkEvent: fc.boolean() })),
  createCommand('kill', 1, noFields),
  createCommand('restart', 3, noFields),
  createCommand('advanceTime', 3, timeFields)
);

export type Command = typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
