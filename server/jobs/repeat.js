/** Runs a job at intervals until the server closes. A failed run is logged, and the next goes ahead. */
export const repeat = (app, { name, interval }, run) => {
  const reportFailure = (error) => app.log.error({ err: error, job: name }, 'A job failed');
  const timer = setInterval(() => run().catch(reportFailure), interval).unref();
  app.addHook('preClose', async () => clearInterval(timer));
};
