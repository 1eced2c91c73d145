import type { GuardAction, Refusal } from '@/stores/action-queue/store';

import { createI18n } from '../i18n';
import { getRefusalText } from '../refusal-text';

const t = createI18n().getFixedT(null, 'notifications');

const getText = (action: GuardAction, reason: Refusal['reason']) =>
  getRefusalText(t, {
    action: { ...action, id: 1, sosId: 'sos-1', personName: 'Naledi', createdAt: '' },
    reason,
  });

describe('getRefusalText', () => {
  it.each<[GuardAction, string]>([
    [{ type: 'respond' }, "I'm responding"],
    [{ type: 'arrive' }, 'Arrived'],
    [{ type: 'withdraw' }, 'Withdraw'],
    [{ type: 'resolve', note: null }, 'Resolve'],
    [{ type: 'setFlag', flag: 'medicalNeeded', value: true }, 'Medical needed'],
    [{ type: 'setFlag', flag: 'policeNeeded', value: false }, 'Police no longer needed'],
  ])('names %j in the title', (action, expectedLabel) => {
    expect(getText(action, 'resolved').title).toBe(`Not sent: ${expectedLabel}`);
  });

  it.each<[Refusal['reason'], string]>([
    ['resolved', "Naledi's SOS was already resolved."],
    ['cancelled', 'Naledi had already cancelled the SOS.'],
    ['notFound', "Naledi's SOS no longer exists."],
    ['notResponding', "You weren't marked as responding to Naledi."],
    ['alreadyArrived', "You had already arrived at Naledi's SOS."],
    ['invalid', "The server didn't accept it for Naledi's SOS. Please try again."],
  ])('explains %s in the body', (reason, expectedBody) => {
    expect(getText({ type: 'resolve', note: null }, reason).body).toBe(expectedBody);
  });

  it('repeats the note of a Resolve', () => {
    expect(getText({ type: 'resolve', note: 'All safe' }, 'resolved').body).toBe(
      "Naledi's SOS was already resolved. Your note: All safe"
    );
  });
});
