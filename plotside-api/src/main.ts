import { createApplication } from './application.ts';
import { parseServerConfig } from './config/config.ts';
import { exitWithError } from './operations/fatal-error.ts';

/** How long requests in progress may continue after SIGTERM or SIGINT. */
const SHUTDOWN_TIMEOUT_MS = 20_000;

async function startServer(): Promise<void> {
  const config = parseServerConfig(process.env);
  const application = await createApplication(config);
  const { log, server } = application.getHttpAdapter().getInstance();
  await application.listen(config.port, config.host);
  const shutdownSignal = new Promise((resolve) =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  log.info({ url: await application.getUrl() }, 'server started');

  log.info({ signal: await shutdownSignal }, 'server stopping');
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await application.close();
  log.info({ peakMemoryKb: process.resourceUsage().maxRSS }, 'server stopped');
}

await startServer().catch(exitWithError);
