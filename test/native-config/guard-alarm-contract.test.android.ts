// No compiler checks the names that the module's TypeScript and Kotlin share.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './expo-cli';

const KOTLIN_DIRECTORY = 'android/src/main/java/app/watchpost/guardalarm';

const findMatches = (relativePath: string, pattern: RegExp) => {
  const source = readFileSync(path.join(PROJECT_ROOT, 'modules/guard-alarm', relativePath), 'utf8');
  return [...source.matchAll(pattern)].map((match) => match[1]).sort();
};

it('declares the same functions in both languages', () => {
  const kotlinNames = findMatches(
    `${KOTLIN_DIRECTORY}/GuardAlarmModule.kt`,
    /Function(?:<.+>)?\("(\w+)"/g
  );

  expect(kotlinNames).toContain('startSiren');
  expect(findMatches('index.ts', /^ {2}(?!addListener)(\w+): \(/gm)).toEqual(kotlinNames);
});

it('declares the same AlarmStatus keys in both languages', () => {
  const kotlinKeys = findMatches(`${KOTLIN_DIRECTORY}/SystemSettings.kt`, /"(\w+)" to\b/g);

  expect(kotlinKeys).toContain('areAlarmsBlocked');
  expect(findMatches('index.ts', /^ {2}(\w+): boolean;/gm)).toEqual(kotlinKeys);
});

it.each([
  ['DUTY_CHANNEL_ID', 'DutyNotification.kt'],
  ['DUTY_TASK_KEY', 'DutyService.kt'],
])('gives %s the same value in both languages', (name, kotlinFile) => {
  const pattern = new RegExp(`${name} = ['"](\\w+)`, 'g');
  const kotlinValues = findMatches(`${KOTLIN_DIRECTORY}/${kotlinFile}`, pattern);

  expect(kotlinValues).toHaveLength(1);
  expect(findMatches('index.ts', pattern)).toEqual(kotlinValues);
});
