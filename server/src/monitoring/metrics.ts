import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

export interface Metrics {
  registry: Registry;
  openSockets: Gauge;
  listenerConnected: Gauge;
  triggerToReceiptSeconds: Histogram;
  signInFailures: Counter<'reason'>;
  pushFailures: Counter;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  return {
    registry,
    openSockets: new Gauge({
      name: 'watchpost_open_sockets',
      help: 'Authenticated WebSocket connections.',
      registers,
    }),
    listenerConnected: new Gauge({
      name: 'watchpost_listener_connected',
      help: '1 while the PostgreSQL listener is connected, otherwise 0.',
      registers,
    }),
    triggerToReceiptSeconds: new Histogram({
      name: 'watchpost_trigger_to_receipt_seconds',
      help: "Time from an SOS trigger to a phone's first alarm receipt.",
      buckets: [0.1, 0.25, 0.5, 1, 2.5, 5, 10, 20, 60, 180],
      registers,
    }),
    signInFailures: new Counter({
      name: 'watchpost_sign_in_failures_total',
      help: 'Refused sign-in attempts, by error code.',
      labelNames: ['reason'],
      registers,
    }),
    pushFailures: new Counter({
      name: 'watchpost_push_failures_total',
      help: 'Push messages that the relay did not deliver.',
      registers,
    }),
  };
}
