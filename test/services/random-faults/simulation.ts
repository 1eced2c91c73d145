import type { SosEvent } from '@/api/types';
import type { GuardAction } from '@/stores/action-queue/store';

import type { FakePlatform } from '../../../dev/fakes/platform';
import { PERSON_NAME } from '../../harness/community';
import { community } from '../../setup/community';
import { getDisplayedEvent } from '../support/phone-state';
import { getPositionNorthOfPerson } from '../support/scenarios';
import { describeAction, type PerformedAction } from './action-log';
import type { Command } from './commands';

/** The heartbeat timeout, or a request timeout and the longest backoff, plus a second. */
const RECOVERY_DURATION_MS = 16_000;

type CommandOf<Type extends Command['type']> = Extract<Command, { type: Type }>;

const selectElement = <T>(elements: T[], index: number) => elements[index % elements.length];

/** Runs commands on one phone, and records its alarms, event versions and actions. */
export const startSimulation = async () => {
  const sosIds: string[] = [];
  const eventVersions: SosEvent[] = [];
  const acknowledgedIds = new Set<string>();
  const timedOutIds = new Set<string>();
  const alarms: { sosId: string; wasAcknowledged: boolean; wasClosed: boolean }[] = [];
  const knownClosedIds = new Set<string>();
  const knownVersions = new Map<string, number>();
  const regressedIds = new Set<string>();
  const performedActions: PerformedAction[] = [];

  const observeNotifications = ({ notifier }: FakePlatform) => {
    const { showAlarm } = notifier;
    notifier.showAlarm = (notification) => {
      const sosId = notification.alarmId;
      alarms.push({
        sosId,
        wasAcknowledged: acknowledgedIds.has(sosId),
        wasClosed: knownClosedIds.has(sosId),
      });
      return showAlarm(notification);
    };
    notifier.showNotice = async ({ sosId, title }) => {
      if (sosId && title.startsWith('Missed SOS')) timedOutIds.add(sosId);
    };
  };
  const phone = await community.addGuard({ configurePlatform: observeNotifications });

  const getServerEvents = () => Promise.all(sosIds.map(community.getSosEvent));

  const getSockets = () => (phone.isRunning() ? [...phone.proxy.links] : []);

  const triggerSos = async (hasPush: boolean) => {
    const sosId = await community.triggerSos();
    sosIds.push(sosId);
    eventVersions.push(await community.getSosEvent(sosId));
    if (hasPush) deliverPush(sosIds.length - 1);
  };

  const changeActiveEvent = async (
    index: number,
    changeEvent: (sosId: string) => Promise<void>
  ) => {
    const activeEvents = (await getServerEvents()).filter(({ status }) => status === 'active');
    const event = selectElement(activeEvents, index);
    if (!event) return;
    eventVersions.push(event);
    await changeEvent(event.id);
  };

  const tapAlarm = (control: CommandOf<'tapAlarm'>['control']) => {
    const { currentAlarm, isInputBlocked } = phone.stores.alarm.getState();
    if (!phone.isRunning() || currentAlarm?.status !== 'sounding' || isInputBlocked) return;
    const sosId = currentAlarm.id;
    acknowledgedIds.add(sosId);
    if (control === 'respondToAlarm')
      performedActions.push(describeAction(sosId, { type: 'respond' }));
    phone.services.alarm[control](sosId);
  };

  /** Taps `button` if the SOS detail offers it, and returns the action. */
  const tapButton = (
    event: SosEvent,
    button: CommandOf<'tapActions'>['buttons'][number]
  ): GuardAction | null => {
    const { actions } = phone.services;
    const responderState = event.responders[0]?.state;
    if (button === 'resolve') {
      actions.resolveEvent(event.id, 'All safe');
      return { type: 'resolve', note: 'All safe' };
    }
    if (button === 'medicalNeeded' || button === 'policeNeeded') {
      actions.setFlag(event.id, button, !event[button]);
      return { type: 'setFlag', flag: button, value: !event[button] };
    }
    if (responderState === 'arrived') return null;
    if (responderState === undefined) {
      actions.startResponding(event.id);
      return { type: 'respond' };
    }
    if (button === 'withdraw') {
      actions.withdrawResponse(event.id);
      return { type: 'withdraw' };
    }
    actions.markArrived(event.id);
    return { type: 'arrive' };
  };

  const tapActions = ({ index, buttons }: CommandOf<'tapActions'>) => {
    const sosId = selectElement(
      [...acknowledgedIds].filter((id) => getDisplayedEvent(phone, id)?.status === 'active'),
      index
    );
    if (!phone.isRunning() || !sosId) return;
    for (const button of buttons) {
      const event = getDisplayedEvent(phone, sosId);
      const action = event?.status === 'active' ? tapButton(event, button) : null;
      if (action) performedActions.push(describeAction(sosId, action));
    }
  };

  const deliverPush = (index: number) => {
    const sosId = selectElement(sosIds, index);
    if (!phone.isRunning() || !sosId) return;
    phone.platform.pushGateway.emitMessage({ sosId, personName: PERSON_NAME });
  };

  const deliverOldVersion = (index: number) => {
    const event = selectElement(eventVersions, index);
    if (!event) return;
    for (const socket of getSockets()) socket.sendMessage({ type: 'sos.updated', event });
  };

  const addFault = ({ fault, route, count, socket: socketFault }: CommandOf<'addFault'>) => {
    phone.network.addFault(fault, { route, count });
    if (socketFault === 'keep') return;
    for (const socket of getSockets()) socket[socketFault]();
  };

  /** A stalled socket stays stalled: the app has to detect it. */
  const recoverFromFaults = async (hasNetworkEvent: boolean) => {
    if (!phone.isRunning()) await phone.restart();
    phone.network.clearFaults();
    if (hasNetworkEvent) phone.platform.networkMonitor.emitChange();
    await community.advanceTime(RECOVERY_DURATION_MS);
  };

  const applyCommand = (command: Command): unknown => {
    switch (command.type) {
      case 'triggerSos':
        return triggerSos(command.hasPush);
      case 'movePerson':
        return changeActiveEvent(command.index, (sosId) =>
          community.movePerson(sosId, getPositionNorthOfPerson(eventVersions.length))
        );
      case 'cancelSos':
        return changeActiveEvent(command.index, community.cancelSos);
      case 'recover':
        return recoverFromFaults(command.hasNetworkEvent);
      case 'kill':
        return phone.kill();
      case 'restart':
        return phone.restart();
      case 'advanceTime':
        return community.advanceTime(command.durationMs);
      case 'deliverPush':
        deliverPush(command.index);
        return;
      case 'deliverOldVersion':
        deliverOldVersion(command.index);
        return;
      case 'tapAlarm':
        tapAlarm(command.control);
        return;
      case 'tapActions':
        tapActions(command);
        return;
      case 'addFault':
        addFault(command);
        return;
      case 'stallSocket':
        for (const socket of getSockets()) socket.stall();
        return;
    }
  };

  const runCommand = async (command: Command) => {
    await applyCommand(command);
    await community.waitUntilIdle();
    for (const { id, status, version } of phone.stores.sos.getState().eventsById.values()) {
      if (version < (knownVersions.get(id) ?? 0)) regressedIds.add(id);
      knownVersions.set(id, version);
      if (status !== 'active') knownClosedIds.add(id);
    }
  };

  /** Returns the active events whose siren the guard has neither acknowledged nor let time out. */
  const getPendingAlarmIds = async () =>
    (await getServerEvents())
      .filter(({ status }) => status === 'active')
      .map(({ id }) => id)
      .filter((id) => !acknowledgedIds.has(id) && !timedOutIds.has(id));

  return {
    alarms,
    getServerEvents,
    getPendingAlarmIds,
    phone,
    regressedIds,
    runCommand,
    performedActions,
  };
};

export type Simulation = Awaited<ReturnType<typeof startSimulation>>;
