import type { ServiceAdapters } from '@plotside/mobile/src/services/service-context';
import type { Unsubscribe } from '@plotside/mobile/src/types/subscription';

export interface DiskFaults {
  isFull: boolean;
  /** Counts down before and after each write. At zero, the process dies there. */
  killCountdown: number;
  /** Awaited before each database or file operation, so that other work can interleave. */
  waitForDisk?(): Promise<void> | undefined;
}

/** One run of the app. Once it is killed, its timers never fire and its calls never return. */
export interface AppProcess {
  adapters: ServiceAdapters;
  exited: Promise<void>;
  isAlive(): boolean;
  kill(): void;
}

const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete|create)/i;

export function createAppProcess(
  adapters: ServiceAdapters,
  disk: DiskFaults,
  onKill: () => void,
): AppProcess {
  const { clock, sqlite, secureStorage, mediaFiles, camera, connectivity, lifecycle } = adapters;
  const subscriptions = new Set<Unsubscribe>();
  let isAlive = true;
  let resolveExit: () => void;
  const exited = new Promise<void>((resolve) => (resolveExit = resolve));
  const hang = (): Promise<never> => new Promise(() => undefined);

  function kill(): void {
    if (!isAlive) return;
    isAlive = false;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    onKill();
    resolveExit();
  }

  function trackSubscription(unsubscribe: Unsubscribe): Unsubscribe {
    if (isAlive) subscriptions.add(unsubscribe);
    else unsubscribe();
    return unsubscribe;
  }

  function countDown(): void {
    if (isAlive && --disk.killCountdown === 0) kill();
  }

  /** A `write` needs free space; a `commit` only makes earlier writes durable. */
  async function runOperation<Result>(
    access: 'read' | 'write' | 'commit',
    operation: () => Promise<Result>,
  ): Promise<Result> {
    await disk.waitForDisk?.();
    if (access !== 'read') countDown();
    if (!isAlive) return hang();
    if (access === 'write' && disk.isFull) {
      throw Object.assign(new Error('database or disk is full'), { code: 'ENOSPC' });
    }
    const result = await operation();
    if (access !== 'read') countDown();
    return isAlive ? result : hang();
  }

  function runStatement<Result>(sql: string, operation: () => Promise<Result>): Promise<Result> {
    if (sql === 'COMMIT') return runOperation('commit', operation);
    return runOperation(WRITE_STATEMENT_PATTERN.test(sql) ? 'write' : 'read', operation);
  }

  const http = adapters.http.create();
  http.interceptors.request.use((config) => (isAlive ? config : hang()));

  return {
    exited,
    kill,
    isAlive: () => isAlive,
    adapters: {
      ...adapters,
      http,
      clock: {
        ...clock,
        startTimer: (callback, delayMs) => trackSubscription(clock.startTimer(callback, delayMs)),
      },
      connectivity: {
        subscribe: (listener) => trackSubscription(connectivity.subscribe(listener)),
      },
      lifecycle: {
        ...lifecycle,
        subscribe: (listener) => trackSubscription(lifecycle.subscribe(listener)),
      },
      camera: { ...camera, takePhoto: () => runOperation('read', () => camera.takePhoto()) },
      secureStorage: {
        getItem: (key) => runOperation('read', () => secureStorage.getItem(key)),
        setItem: (key, value) => runOperation('write', () => secureStorage.setItem(key, value)),
        deleteItem: (key) => runOperation('write', () => secureStorage.deleteItem(key)),
      },
      mediaFiles: {
        ...mediaFiles,
        importFile: (uri, path) => runOperation('write', () => mediaFiles.importFile(uri, path)),
        deleteFile: (path) => runOperation('commit', () => mediaFiles.deleteFile(path)),
        uploadFile: (transfer) => runOperation('read', () => mediaFiles.uploadFile(transfer)),
      },
      sqlite: {
        openDatabase: async (fileName) => {
          const connection = await runOperation('read', () => sqlite.openDatabase(fileName));
          return {
            runQuery: (sql, parameters) =>
              runStatement(sql, () => connection.runQuery(sql, parameters)),
            runScript: (sql) => runStatement(sql, () => connection.runScript(sql)),
            close: () => connection.close(),
          };
        },
      },
    },
  };
}
