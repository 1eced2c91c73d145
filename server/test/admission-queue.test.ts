import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';

import type { Request, Response } from 'express';
import { expect, test as baseTest, vi } from 'vitest';

import { createAdmissionQueue } from '../src/http/admission-queue.js';

const test = baseTest.extend('enqueueRequest', ({}) => {
  const middleware = createAdmissionQueue();
  return (next: () => void, socket = new Socket()) => {
    const request = new IncomingMessage(socket);
    return middleware(request as Request, new ServerResponse(request) as Response, next);
  };
});

test('other work runs between two requests that arrive together', async ({ enqueueRequest }) => {
  const calls: string[] = [];

  await Promise.all([
    enqueueRequest(() => {
      calls.push('first request');
      setImmediate(() => calls.push('other work'));
    }),
    enqueueRequest(() => calls.push('second request')),
  ]);

  expect(calls).toEqual(['first request', 'other work', 'second request']);
});

test('a request is dropped if its client disconnects in the queue', async ({ enqueueRequest }) => {
  const next = vi.fn();
  const socket = new Socket();

  const completion = enqueueRequest(next, socket);
  socket.destroy();
  await completion;

  expect(next).not.toHaveBeenCalled();
});
