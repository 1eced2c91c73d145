import type { components } from './schema';

type Schemas = components['schemas'];

export type ClientMessage = Schemas['ClientMessage'];
export type DrillScheduled = Schemas['DrillScheduled'];
export type FlagsUpdate = Schemas['FlagsUpdate'];
export type Health = Schemas['Health'];
export type Problem = Schemas['Problem'];
export type Responder = Schemas['Responder'];
export type ServerMessage = Schemas['ServerMessage'];
export type Session = Schemas['Session'];
export type SessionCreated = Schemas['SessionCreated'];
export type SessionUpdate = Schemas['SessionUpdate'];
export type SignInRequest = Schemas['SignInRequest'];
export type SosEvent = Schemas['SosEvent'];
export type SosList = Schemas['SosList'];

export type SosFlag = keyof FlagsUpdate;

/** Why the server no longer accepts a token. */
export type SessionEndReason = 'revoked' | 'expired';
