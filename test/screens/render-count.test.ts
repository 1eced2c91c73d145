import * as textModule from '@/components/ui/text';

import { createEvent, getPastTimestamp, OWN_POSITION } from './fixtures';
import { advanceTime, applyUpdate, renderDetail, renderPhone } from './render-phone';

const olderEvent = createEvent({
  id: 'sos-2',
  personName: 'Peter Vos',
  triggeredAt: getPastTimestamp(360),
  lat: -25.9991,
  lng: 28.0305,
});

/** Returns the string of every `Text` that `update` re-renders. No `Text` is memoized. */
const getRenderedTexts = async (update: () => Promise<void>) => {
  // FlashList mounts its rows over several frames.
  await advanceTime(500);
  renderText.mockClear();
  await update();
  return renderText.mock.calls
    .map(([props]) => props.children)
    .filter((children) => typeof children === 'string');
};

const renderText = jest.spyOn(textModule, 'Text');

describe('Duty home', () => {
  it("re-renders one row for that person's position update", async () => {
    const phone = await renderPhone({ events: [createEvent(), olderEvent] });
    const texts = await getRenderedTexts(() =>
      phone.receiveEvents({ ...olderEvent, version: 2, lat: -26 })
    );
    expect(texts).toEqual(['Peter Vos', '6 min ago', '423\u00a0m S', 'Nobody responding']);
  });

  it("re-renders only the distances for this phone's position update", async () => {
    const { platform } = await renderPhone({ events: [createEvent(), olderEvent] });
    const fix = { ...OWN_POSITION, lat: -25.996 };
    const texts = await getRenderedTexts(() =>
      applyUpdate(() => platform.locationProvider.emitFix(fix))
    );
    expect(texts).toEqual(['309\u00a0m NE', '345\u00a0m S']);
  });

  it('re-renders only the changed time label for a tick', async () => {
    await renderPhone({ events: [createEvent(), olderEvent] });
    expect(await getRenderedTexts(() => advanceTime(1000))).toEqual(['41 s ago']);
  });
});

describe('SOS detail', () => {
  it('re-renders only the changed time label for a tick', async () => {
    await renderDetail(olderEvent);
    expect(await getRenderedTexts(() => advanceTime(1000))).toEqual(['Location updated 5 s ago']);
  });
});
