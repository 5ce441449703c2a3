import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { liveChat } from './chat/live';
import { localUrl, StartError, type Config } from './config';
import { openContext, type Context } from './context';
import { allHandlers } from './handlers';
import { createHttpServer, type Wrap } from './http/app';
import { attachSocket } from './http/socket';
import { startJobs } from './jobs';
import { startSender } from './mail/sender';

export interface ServerOptions {
  now?: () => Date;
  /** Puts something in front of the whole app, such as a test's faults. */
  wrap?: Wrap;
}

export interface RunningServer {
  /** Where it listens. */
  url: string;
  ctx: Context;
  /** Finishes the requests in flight, then lets go of everything. */
  stop: () => Promise<void>;
}

const graceMs = 20_000;

async function listen(server: Server, { host, port }: Config): Promise<string> {
  try {
    await once(server.listen({ host, port, backlog: 4096 }), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'EADDRINUSE') throw new StartError(`Port ${port} is in use. Stop what uses it, or set another PORT.`);
    throw new StartError(`Cannot listen on ${host}:${port} (${code}). Check HOST and PORT.`);
  }
  return localUrl(host, (server.address() as AddressInfo).port);
}

async function drain(server: Server): Promise<void> {
  // A kept-alive connection would otherwise stay open, and go on taking requests, after its last reply.
  server.prependListener('request', (_req, res) => res.setHeader('Connection', 'close'));
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
  await once(server.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer(config: Config, { now, wrap }: ServerOptions = {}): Promise<RunningServer> {
  const ctx = await openContext(config, now);
  try {
    const server = createHttpServer(ctx, allHandlers(ctx), wrap);
    const url = await listen(server, config);
    if (!config.hasPublicUrl) ctx.config.publicUrl = url;
    const stopSocket = attachSocket(ctx, server, (connectionsOf) => liveChat(ctx, connectionsOf));
    const stopSender = startSender(ctx);
    const stopJobs = config.jobs ? startJobs(ctx) : undefined;

    let stopping: Promise<void> | undefined;
    const stop = async (): Promise<void> => {
      stopSocket();
      await Promise.all([drain(server), stopJobs?.()]);
      await stopSender();
      await ctx.close();
    };
    return { url, ctx, stop: () => (stopping ??= stop()) };
  } catch (error) {
    await ctx.close();
    throw error;
  }
}
