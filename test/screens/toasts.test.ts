import { screen } from '@testing-library/react-native';

import type { ActionQueueState, Refusal } from '@/stores/action-queue/store';

import { getPastTimestamp } from './fixtures';
import { advanceTime, applyUpdate, pressButton, renderPhone } from './render-phone';

const createRefusal = (id: number): Refusal => ({
  reason: 'resolved',
  action: {
    id,
    type: 'resolve',
    note: 'All clear',
    sosId: `sos-${id}`,
    personName: `Resident ${id}`,
    createdAt: getPastTimestamp(0),
  },
});

const renderActionQueue = async (state: Partial<ActionQueueState>) => {
  const phone = await renderPhone();
  await applyUpdate(() => phone.stores.actionQueue.setState(state));
  return phone;
};

describe('action queue toasts', () => {
  it('keeps a refusal until it is dismissed', async () => {
    await renderActionQueue({ refusals: [createRefusal(1)] });
    await advanceTime(50_000);
    expect(
      screen.getByText("Resident 1's SOS was already resolved. Your note: All clear")
    ).toBeVisible();
    await pressButton('Dismiss');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows many refusals one at a time', async () => {
    await renderActionQueue({ refusals: [1, 2, 3, 4].map(createRefusal) });
    await pressButton('Dismiss');
    expect(screen.getByRole('alert')).toHaveTextContent(/Resident 2.*2 more messages/);
  });

  it('reports an unreadable queue', async () => {
    await renderActionQueue({ wasUnreadable: true });
    expect(screen.getByText('Some actions may not have been sent')).toBeVisible();
    await pressButton('Dismiss');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('hides a refusal over the lock screen', async () => {
    const phone = await renderActionQueue({ refusals: [createRefusal(1)] });
    await phone.lockScreen();
    expect(screen.queryByText(/Resident 1/)).toBeNull();
  });
});
