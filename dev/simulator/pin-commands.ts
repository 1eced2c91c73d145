import type { IntegrationClient } from './integration-client';

export const issuePin = async (
  client: IntegrationClient,
  communityId: string,
  label: string | undefined
): Promise<void> => {
  const { id, pin } = await client.issuePin(communityId, label);
  console.log(`Issued PIN ${pin}, id=${id}`);
};

/** The server does not return a PIN's digits, so `idOrLabel` identifies it. */
export const revokePin = async (
  client: IntegrationClient,
  communityId: string,
  idOrLabel: string
): Promise<void> => {
  const { pins } = await client.listPins(communityId);
  const activePins = pins.filter(({ status }) => status === 'active');
  const matchingPins = activePins.filter(
    ({ id, label }) => id === idOrLabel || label === idOrLabel
  );
  if (matchingPins.length === 0) {
    const candidates = activePins.map(({ id, label }) => `\n  ${id} ${label ?? ''}`).join('');
    throw new Error(
      `No active PIN has the id or label "${idOrLabel}". Active PINs:${candidates || ' none'}`
    );
  }

  for (const { id, sessions } of matchingPins) {
    await client.revokePin(id);
    console.log(`Revoked PIN id=${id}, sessionCount=${sessions.length}`);
  }
};
