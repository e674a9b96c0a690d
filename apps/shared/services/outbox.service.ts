import { v4 as uuid } from 'uuid';
import type { Acknowledgement, Message, OutgoingMessage } from '../schemas';
import { CallFailure, type FailureCode } from './call-failure';
import type { LiveSocket } from './live.service';
import { readJson, writeJson, type KeyValueStore } from './storage.service';

const OUTBOX_KEY = 'outbox';
const ANSWER_TIME_LIMIT_MS = 10_000;
const RESEND_DELAY_MS = { first: 500, longest: 30_000 };

export interface UnsentMessage extends OutgoingMessage {
  /** Why the server refused it. Without one, the message is pending. */
  refusal?: FailureCode;
}

type Queue = readonly UnsentMessage[];

/** Messages wait here, on the device, until the server has acknowledged them. */
export class Outbox {
  private queue: Queue = [];
  private readonly listeners = new Set<() => void>();
  private lastWrite: Promise<unknown> = Promise.resolve();
  private isRunning = false;
  private isSending = false;
  private resendDelay = RESEND_DELAY_MS.first;
  private resendTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly store: KeyValueStore,
    private readonly socket: LiveSocket,
    private readonly onDelivered: (message: Message) => void,
  ) {}

  /** Oldest first. */
  readonly unsent = (): Queue => this.queue;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Sends what was left from last time and all that follows, until the returned function is called. */
  start(): () => void {
    const resume = (): void => void this.sendPending();
    this.isRunning = true;
    this.socket.on('connect', resume);
    void this.rewrite(queue => queue);
    return () => {
      this.isRunning = false;
      this.socket.off('connect', resume);
      clearTimeout(this.resendTimer);
    };
  }

  /** Resolves once the message is stored. */
  add(conversationId: string, text: string): Promise<void> {
    return this.rewrite(queue => [
      ...queue,
      { clientId: uuid(), conversationId, text },
    ]);
  }

  retry(clientId: string): Promise<void> {
    return this.setRefusal(clientId, undefined);
  }

  remove(clientId: string): Promise<void> {
    return this.rewrite(queue =>
      queue.filter(message => message.clientId !== clientId),
    );
  }

  private setRefusal(
    clientId: string,
    refusal: FailureCode | undefined,
  ): Promise<void> {
    return this.rewrite(queue =>
      queue.map(message =>
        message.clientId === clientId ? { ...message, refusal } : message,
      ),
    );
  }

  /** Changes run in turn, each on what is stored now, since another browser tab may share the queue. */
  private rewrite(change: (queue: Queue) => Queue): Promise<void> {
    const write = this.lastWrite.then(async () => {
      const queue = change(
        (await readJson<Queue>(this.store, OUTBOX_KEY)) ?? [],
      );
      await writeJson(this.store, OUTBOX_KEY, queue);
      this.queue = queue;
      this.listeners.forEach(listener => listener());
      void this.sendPending();
    });
    this.lastWrite = write.catch(() => undefined);
    return write;
  }

  private nextToSend(): UnsentMessage | undefined {
    return this.isRunning && this.socket.connected
      ? this.queue.find(message => !message.refusal)
      : undefined;
  }

  private async sendPending(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    clearTimeout(this.resendTimer);
    try {
      for (let next = this.nextToSend(); next; next = this.nextToSend())
        await this.send(next);
      this.resendDelay = RESEND_DELAY_MS.first;
    } catch {
      // The message may or may not have arrived. Sending it again is safe: the server drops a repeat.
      this.resendTimer = setTimeout(
        () => void this.sendPending(),
        this.resendDelay,
      );
      this.resendDelay = Math.min(
        this.resendDelay * 2,
        RESEND_DELAY_MS.longest,
      );
    } finally {
      this.isSending = false;
    }
  }

  private async send({
    clientId,
    conversationId,
    text,
  }: UnsentMessage): Promise<void> {
    // Socket.IO loses the answer's type behind `timeout`.
    const answer = (await this.socket
      .timeout(ANSWER_TIME_LIMIT_MS)
      .emitWithAck('send', {
        clientId,
        conversationId,
        text,
      })) as Acknowledgement<Message>;
    if ('data' in answer) {
      this.onDelivered(answer.data);
      return this.remove(clientId);
    }
    const failure = CallFailure.fromAnswer(answer);
    // An expired token is no fault of the message: the socket comes back with a new one.
    if (failure.code === 'token_invalid') throw failure;
    return this.setRefusal(clientId, failure.code);
  }
}
