import Fastify, { type FastifyInstance } from 'fastify';
import type pg from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Config } from '../config';
import { describeRequest } from './logging';

function createPoolGauge(pool: pg.Pool): Gauge {
  return new Gauge({
    name: 'database_pool_clients',
    help: 'Busy and idle database connections, and requests that wait for one',
    labelNames: ['state'],
    registers: [],
    collect() {
      this.set({ state: 'busy' }, pool.totalCount - pool.idleCount);
      this.set({ state: 'idle' }, pool.idleCount);
      this.set({ state: 'waiting' }, pool.waitingCount);
    },
  });
}

/** Serves Prometheus metrics on a listener of their own, so that the public proxy can't expose them. */
export function registerMetrics(server: FastifyInstance, pool: pg.Pool, config: Config): void {
  if (config.METRICS_PORT === undefined) return;

  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registry.registerMetric(createPoolGauge(pool));
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from receiving a request to finishing its response',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10, 60],
    registers: [registry],
  });
  server.addHook('onResponse', (request, reply, done) => {
    requestDuration.observe(
      { ...describeRequest(request), status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });

  const metricsServer = Fastify({ forceCloseConnections: true });
  metricsServer.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  server.addHook('onReady', async () => {
    await metricsServer.listen({ host: config.METRICS_HOST, port: config.METRICS_PORT });
  });
  server.addHook('onClose', () => metricsServer.close());
}
