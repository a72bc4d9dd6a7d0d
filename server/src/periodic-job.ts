import type { FastifyInstance } from 'fastify';

interface PeriodicJob {
  name: string;
  /** The delay from the end of one run to the start of the next. */
  intervalMs: number;
  /** `signal` aborts when the server starts to close. */
  run: (signal: AbortSignal) => Promise<void>;
}

/** Runs `job` as soon as the server listens, and then periodically. Closing waits for the current run. */
export function schedulePeriodicJob(server: FastifyInstance, job: PeriodicJob): void {
  const abortController = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  let currentRun: Promise<void> | undefined;

  function startRun(): void {
    currentRun = job
      .run(abortController.signal)
      .catch((error: unknown) => server.log.error(error, `${job.name} failed`))
      .finally(() => {
        timer = setTimeout(startRun, job.intervalMs);
      });
  }

  server.addHook('onListen', startRun);
  server.addHook('preClose', (done) => {
    abortController.abort();
    done();
  });
  server.addHook('onClose', async () => {
    await currentRun;
    clearTimeout(timer);
  });
}
