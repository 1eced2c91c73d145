import { createFakePlatform } from '../../../../dev/fakes/platform';
import { createEvent } from '../../../../test/screens/fixtures';
import { encodeStoredValue } from '../../persistence/stored-value';
import { createSosStore } from '../store';
import { mergeEvents, removeEvents } from '../transitions';

const firstEvent = createEvent({ id: 'first' });
const secondEvent = createEvent({ id: 'second' });

const setUpStore = () => {
  const platform = createFakePlatform({ os: 'android' });
  const store = createSosStore(platform);
  store.setState((state) => mergeEvents(state, [firstEvent, secondEvent]));
  const loadEvents = () => [...createSosStore(platform).getState().eventsById.values()];
  return { loadEvents, storage: platform.storage, store };
};

describe('the SOS store', () => {
  it('loads the events that it stored', () => {
    expect(setUpStore().loadEvents()).toEqual([firstEvent, secondEvent]);
  });

  it('writes only the event that changed', () => {
    const { storage, store } = setUpStore();
    const writeSpy = jest.spyOn(storage, 'setItem');

    store.setState((state) => mergeEvents(state, [firstEvent, { ...secondEvent, version: 2 }]));

    expect(writeSpy.mock.calls.map(([key]) => key)).toEqual(['sos.second']);
  });

  it('deletes a removed event from storage', () => {
    const { storage, store } = setUpStore();

    store.setState((state) => removeEvents(state, ['first']));

    expect(storage.getAllKeys()).toEqual(['sos.second']);
  });

  it.each([
    ['invalid JSON', '{'],
    ['an invalid timestamp', encodeStoredValue({ ...firstEvent, triggeredAt: 'yesterday' })],
  ])('deletes an event with %s and loads the others', (_name, storedText) => {
    const { loadEvents, storage } = setUpStore();

    storage.setItem('sos.first', storedText);

    expect(loadEvents()).toEqual([secondEvent]);
    expect(storage.getAllKeys()).toEqual(['sos.second']);
  });
});
