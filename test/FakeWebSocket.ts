/** Replaces the global WebSocket. Tests play the server through the newest instance. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  isClosed = false;

  constructor(
    readonly url: string,
    readonly protocols: string[],
  ) {
    FakeWebSocket.instances.push(this);
  }

  static getLatest(): FakeWebSocket {
    return FakeWebSocket.instances.at(-1)!;
  }

  emitTopic(topic: string): void {
    this.onmessage?.({ data: JSON.stringify({ topic }) });
  }

  close(code = 1000): void {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}
