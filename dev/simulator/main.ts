import { Command, InvalidArgumentError } from '@commander-js/extra-typings';
import { isAxiosError } from 'axios';

import {
  createIntegrationClient,
  type IntegrationClient,
  type Schemas,
} from './integration-client';
import { issuePin, revokePin } from './pin-commands';
import { cancelRecordedSosEvents, cancelSos, triggerSos } from './sos-commands';

const parseNumber = (text: string): number => {
  const value = Number(text);
  if (text.trim() === '' || !Number.isFinite(value)) {
    throw new InvalidArgumentError('Expected a number with a decimal point, such as -25.99.');
  }
  return value;
};

const formatError = (error: unknown): string => {
  if (!isAxiosError<Partial<Schemas['Problem']>>(error)) {
    return error instanceof Error ? error.message : String(error);
  }
  if (error.response) return error.response.data.detail ?? error.message;
  const failure = `Request to ${program.opts().url} failed with code=${error.code ?? 'unknown'}`;
  return `${failure}. Start the server with \`npm run dev\`.`;
};

const program = new Command('npm run simulate --')
  .description('Acts as the main community app, through the integration API.')
  .option('--url <url>', 'server address', `http://localhost:${process.env.PORT ?? 3000}`)
  .option('--api-key <key>', 'integration API key', 'watchpost-development-integration-key')
  .option('--community <id>', 'community id', 'acacia-ridge');

const createClient = (): IntegrationClient =>
  createIntegrationClient(program.opts().url, program.opts().apiKey);

program
  .command('trigger-sos')
  .description('trigger an SOS, move the person, and print responders until it closes')
  .option('--name <name>', "the person's name", 'Naledi Dube')
  .option('--description <text>', 'location description', '14 Kudu Close')
  .option('--lat <degrees>', 'latitude', parseNumber, -25.99412)
  .option('--lng <degrees>', 'longitude', parseNumber, 28.03277)
  .option('--speed <metres-per-second>', "the person's speed", parseNumber, 0.7)
  .option('--no-gps', 'send no coordinates')
  .option('--no-follow', 'exit after the trigger')
  .action((options) => triggerSos(createClient(), { ...program.opts(), ...options }));

program
  .command('cancel-sos')
  .description('cancel an SOS as its sender')
  .argument('[sosId]', 'default: every active SOS from trigger-sos')
  .action((sosId) =>
    sosId === undefined ? cancelRecordedSosEvents(createClient()) : cancelSos(createClient(), sosId)
  );

program
  .command('issue-pin')
  .description('issue a guard PIN and print its digits')
  .argument('[label]', 'such as "Night shift"')
  .action((label) => issuePin(createClient(), program.opts().community, label));

program
  .command('revoke-pin')
  .description('revoke a PIN, which signs out its phones')
  .argument('[idOrLabel]', "the PIN's id or label", 'Development')
  .action((idOrLabel) => revokePin(createClient(), program.opts().community, idOrLabel));

program.parseAsync().catch((error: unknown) => program.error(formatError(error)));
