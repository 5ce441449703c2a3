import { spawn } from 'node:child_process';
import { nodeFetch } from './network';
import { createScenes, type Scenes } from './scenes';
import type { Controls } from './standInProcess';

type Remote = {
  [Name in keyof Controls]: (...args: Parameters<Controls[Name]>) => Promise<Awaited<ReturnType<Controls[Name]>>>;
};

export type StandIn = Remote & Scenes & { url: string; stop(): Promise<void> };

interface Answer {
  id: number;
  result?: unknown;
  error?: string;
}

/** Starts the API in a child process, since the server cannot load under React Native's Jest presets. */
export async function startStandIn(): Promise<StandIn> {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', '--eval', "import('@scholarship/testing/standInProcess')"],
    {
      stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
      serialization: 'advanced',
    },
  );
  const waiting = new Map<number, (answer: Answer) => void>();
  const ended = new Promise<void>((resolve) => child.on('exit', () => resolve()));
  child.on('message', (answer: Answer) => waiting.get(answer.id)?.(answer));
  child.on('exit', () => waiting.forEach((settle, id) => settle({ id, error: 'The stand-in has ended.' })));

  const nextAnswer = (): Promise<unknown> =>
    new Promise((resolve, reject) =>
      waiting.set(waiting.size, ({ result, error }) => (error ? reject(new Error(error)) : resolve(result))),
    );
  const call = (name: string, args: unknown[]): Promise<unknown> => {
    child.send({ id: waiting.size, name, args });
    return nextAnswer();
  };

  const { names, ...site } = (await nextAnswer()) as { url: string; moderatorEmail: string; names: string[] };
  const remote = Object.fromEntries(names.map((name) => [name, (...args: unknown[]) => call(name, args)])) as Remote;
  return {
    ...remote,
    ...createScenes({ ...site, ...remote, fetch: nodeFetch }),
    url: site.url,
    stop: () => {
      child.disconnect();
      return ended;
    },
  };
}
