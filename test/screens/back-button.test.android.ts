import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createEvent } from './fixtures';
import {
  applyUpdate,
  getButton,
  pressButton,
  queryButton,
  renderDetail,
  renderPhone,
} from './render-phone';

const pressHardwareBack = () => applyUpdate(() => DeviceEventEmitter.emit('hardwareBackPress'));

describe("Android's back button", () => {
  it('does nothing while an alarm is sounding', async () => {
    const phone = await renderPhone({ url: '/settings', alarmEvents: [createEvent()] });
    await pressHardwareBack();
    expect(getButton('Silence')).toBeVisible();
    expect(phone.getPathname()).toBe('/settings');
  });

  it('closes a silenced alarm', async () => {
    await renderPhone({ alarmEvents: [createEvent()] });
    await pressButton('Silence');
    await pressHardwareBack();
    expect(queryButton('Close')).toBeNull();
  });

  it('closes a sheet and keeps its screen', async () => {
    const phone = await renderDetail(createEvent());
    await pressButton('Resolve');
    await pressHardwareBack();
    expect(screen.queryByLabelText('Note')).toBeNull();
    expect(phone.getPathname()).toBe('/sos/sos-1');
  });
});
