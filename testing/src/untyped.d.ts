declare module 'mailparser' {
  export function simpleParser(
    source: string | NodeJS.ReadableStream,
  ): Promise<{ to: { text: string }; subject: string; text: string }>;
}

declare module 'smtp-server' {
  export class SMTPServer {
    constructor(options: object);
    on(event: 'error', listener: () => void): this;
    listen(port: number, host: string): import('node:net').Server;
    close(done: () => void): void;
  }
}
