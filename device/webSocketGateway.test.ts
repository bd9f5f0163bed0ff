import "./phone/messageEventPolyfill";
import { createWebSocketGateway } from "./webSocketGateway";

let sockets = [];

class FakeWebSocket extends EventTarget {
  readyState = 1;
  close = jest.fn();

  constructor(url, protocols) {
    super();
    sockets.push(Object.assign(this, { url, protocols }));
  }
}

const emitEvent = (type, properties) =>
  sockets.at(-1).dispatchEvent(Object.assign(new Event(type), properties));

const connectGateway = async () => {
  const gateway = createWebSocketGateway("https://api.example.com");
  const unregister = gateway.register("test-token");
  await jest.advanceTimersByTimeAsync(0);
  return { gateway, unregister };
};

beforeEach(() => {
  sockets = [];
  globalThis.WebSocket = FakeWebSocket;
  jest.useFakeTimers().clearAllTimers();
  jest.spyOn(Math, "random").mockReturnValueOnce(0);
});

test("the token is a subprotocol and not part of the URL", async () => {
  await connectGateway();

  expect(sockets).toMatchObject([
    { url: "wss://api.example.com/ws", protocols: ["bearer", "test-token"] },
  ]);
});

test("a frame reaches the listener as a message", async () => {
  const { gateway } = await connectGateway();
  const listener = jest.fn();
  gateway.onMessage(listener);

  emitEvent("message", { data: '{"type":"notification.created"}' });

  expect(listener.mock.calls).toEqual([[{ type: "notification.created" }]]);
});

test("the reconnection delay doubles up to 30 seconds", async () => {
  await connectGateway();
  const delays = [];

  while (sockets.length <= 6) {
    const closedAt = Date.now();
    emitEvent("close", { code: 1006 });
    await jest.advanceTimersToNextTimerAsync();
    delays.push(Date.now() - closedAt);
    expect(sockets).toHaveLength(delays.length + 1);
  }

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000]);
});

test("a revoked session does not reconnect", async () => {
  await connectGateway();

  emitEvent("close", { code: 1008 });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets).toHaveLength(1);
});

test("unregistering closes the socket without reconnecting", async () => {
  const { unregister } = await connectGateway();

  unregister();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets).toHaveLength(1);
  expect(sockets[0].close).toHaveBeenCalled();
});
