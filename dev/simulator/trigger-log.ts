// The integration API lists no events: like the main app, the simulator records its own ids.
import { appendFileSync, existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const LOG_PATH = path.join(__dirname, '.cache', 'triggered-sos-ids');

export const recordSosId = (sosId: string): void => {
  mkdirSync(path.dirname(LOG_PATH), { recursive: true });
  appendFileSync(LOG_PATH, `${sosId}\n`);
};

export const readRecordedSosIds = (): string[] =>
  existsSync(LOG_PATH) ? readFileSync(LOG_PATH, 'utf8').trim().split('\n') : [];

export const clearRecordedSosIds = (): void => rmSync(LOG_PATH, { force: true });
