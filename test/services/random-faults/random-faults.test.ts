import * as fc from 'fast-check';

import { sosEventSchema } from '@/api/response-schemas';

import { ACTION_ROUTE } from '../../harness/network';
import { resetCommunity } from '../../setup/community';
import { getCurrentAlarm, getDisplayedEvent, getRefusals } from '../support/phone-state';
import { describeAction, groupRetries, type PerformedAction } from './action-log';
import { type Command, commandArbitrary } from './commands';
import { type Simulation, startSimulation } from './simulation';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 25);
const COMMAND_COUNT = 40;
const TIMEOUT_PER_RUN_MS = 20_000;

/** Acknowledges one alarm after another, until every active SOS has alarmed. */
const expectActiveEventsToAlarm = async ({ getPendingAlarmIds, phone, runCommand }: Simulation) => {
  for (
    let sosIds = await getPendingAlarmIds();
    sosIds.length > 0;
    sosIds = await getPendingAlarmIds()
  ) {
    expect(phone.platform.siren.isPlaying).toBe(true);
    expect(sosIds).toContain(getCurrentAlarm(phone)?.id);
    await runCommand({ type: 'advanceTime', durationMs: 1000 });
    await runCommand({ type: 'tapAlarm', control: 'viewAlarm' });
  }
};

const expectNoRepeatedAlarm = ({ alarms, phone }: Simulation) => {
  expect(alarms.filter((alarm) => alarm.wasAcknowledged || alarm.wasClosed)).toEqual([]);
  expect(phone.platform.siren.isPlaying).toBe(false);
  expect([...phone.platform.notifier.displayedAlarms.keys()]).toEqual([]);
};

const expectActionsAppliedOrReported = async ({
  getServerEvents,
  phone,
  performedActions,
}: Simulation) => {
  const deliveries = groupRetries(phone.network.getRequests(ACTION_ROUTE));
  expect(deliveries.map(({ request }) => request)).toEqual(
    performedActions.map(({ request }) => request)
  );

  const serverEvents = await getServerEvents();
  const isInEffect = ({ sosId, hasResult }: PerformedAction) =>
    serverEvents.some((event) => event.id === sosId && hasResult(event));

  // An action that a closed event refuses needs no report if that event shows its result anyway.
  const lostActions = performedActions.filter(
    (action, index) => !deliveries[index]?.isApplied && !isInEffect(action)
  );
  const reportedActions = getRefusals(phone).map(({ action }) =>
    describeAction(action.sosId, action)
  );
  expect(reportedActions.map(({ request }) => request)).toEqual(
    lostActions.map(({ request }) => request)
  );

  const unreportedActions = performedActions.filter((action) => !lostActions.includes(action));
  const lastActions = new Map(unreportedActions.map((action) => [action.target, action]));
  expect([...lastActions.values()].filter((action) => !isInEffect(action))).toEqual([]);
};

const expectServerState = async ({ getServerEvents, phone, regressedIds }: Simulation) => {
  expect([...regressedIds]).toEqual([]);
  void phone.services.refreshEvents();
  for (const event of await getServerEvents()) {
    expect(getDisplayedEvent(phone, event.id)).toEqual(sosEventSchema.parse(event));
  }
};

const runSimulation = async (commands: Command[]) => {
  const simulation = await startSimulation();
  for (const command of [...commands, { type: 'recover', hasNetworkEvent: false } as const]) {
    await simulation.runCommand(command);
    if (command.type !== 'recover') continue;
    await expectActiveEventsToAlarm(simulation);
    expectNoRepeatedAlarm(simulation);
    await expectActionsAppliedOrReported(simulation);
    await expectServerState(simulation);
  }
};

describe('under random outages, restarts, duplicates and reordered deliveries', () => {
  it(
    'every active SOS alarms until acknowledged, and every action applies in order or is reported',
    async () => {
      expect.hasAssertions();
      const property = fc.asyncProperty(
        fc.array(commandArbitrary, { minLength: COMMAND_COUNT, maxLength: COMMAND_COUNT }),
        fc.integer({ min: 0, max: 99 }),
        async (commands, jitterPercent) => {
          await resetCommunity();
          // The backoff's jitter follows the seed. The increment keeps action ids distinct.
          let randomValue = jitterPercent / 100;
          const randomSpy = jest
            .spyOn(Math, 'random')
            .mockImplementation(() => (randomValue += 1e-12));
          await runSimulation(commands).finally(() => randomSpy.mockRestore());
        }
      );

      // Shrinking takes hundreds of runs, so the test would time out before it reports a failure.
      await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
    },
    RUN_COUNT * TIMEOUT_PER_RUN_MS
  );
});
