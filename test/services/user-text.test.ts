import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from '@/lib/input-rules';

import { PERSON_NAME } from '../harness/community';
import { community } from '../setup/community';
import { getAlarmedIds, getDisplayedEvent, getDisplayedNotices } from './support/phone-state';
import { setUpViewer } from './support/scenarios';

describe.each([
  'Zoë 👩🏽‍🚒 Ndlovu',
  'محمد',
  '$t(offDuty.revoked)',
  '{{personName}} {{note}} {{- label}}',
  '<b>O\'Neil</b> & "Sons" a/b',
  "$& $1 $' $$",
])('the text %s', (text) => {
  it('stays unchanged in the alarm notification', async () => {
    const phone = await community.addGuard();

    await community.triggerSos({ personName: text, locationDescription: text });

    expect(phone.platform.notifier.alarmLog).toMatchObject([
      { title: `SOS: ${text}`, body: `Needs help at ${text}. Tap to respond.` },
    ]);
  });

  it('stays unchanged in a refusal notice, across a restart', async () => {
    const phone = await community.addGuard();
    const sosId = await community.triggerSos({ personName: text });
    phone.services.alarm.viewAlarm(sosId);
    await phone.goOffline();
    phone.services.actions.resolveEvent(sosId, text);
    await community.cancelSos(sosId);
    await phone.restart(({ appLifecycle }) => appLifecycle.setForeground(false));

    await phone.goOnline();

    expect(getDisplayedNotices(phone)).toMatchObject([
      { body: `${text} had already cancelled the SOS. Your note: ${text}` },
    ]);
  });
});

describe.each<[string, (maxLength: number) => string]>([
  ['emoji up to the limit', (maxLength) => '🚨'.repeat(maxLength / 2)],
  [
    'an emoji cut in half by the limit',
    (maxLength) => `a${'🚨'.repeat(maxLength)}`.slice(0, maxLength),
  ],
  ['a pasted NUL character', () => 'Gate\0 2'],
])('%s', (_name, createText) => {
  it('is accepted in a label', async () => {
    const phone = await community.addPhone();

    await expect(phone.signIn(community.pin, createText(MAX_LABEL_LENGTH))).resolves.toBeNull();
  });

  it('is accepted in a note', async () => {
    const { phone, sosId } = await setUpViewer();

    phone.services.actions.resolveEvent(sosId, createText(MAX_NOTE_LENGTH));

    expect((await community.getSosEvent(sosId)).status).toBe('resolved');
  });
});

describe.each(['constructor', '__proto__', 'toString', 'session', 'null', '0', 'x'.repeat(64)])(
  'the SOS id %s',
  (id) => {
    // One test, since an id is unique on the shared server.
    it('is preserved in the alarm, the stored state and the response', async () => {
      const phone = await community.addGuard();
      await community.triggerSos({ id });
      expect(getAlarmedIds(phone)).toEqual([id]);

      await phone.goOffline();
      phone.services.alarm.respondToAlarm(id);
      await phone.restart();
      expect(getDisplayedEvent(phone, id)?.personName).toBe(PERSON_NAME);
      await phone.goOnline();

      expect(getAlarmedIds(phone)).toEqual([]);
      expect((await community.getSosEvent(id)).responders).toHaveLength(1);
    });
  }
);
