import type { Socket } from 'socket.io';
import { gateFor } from './access';
import { Context } from './context';
import type { Caller, Domain } from './domain';
import type { Authenticate } from './mount';
import { Refusal, signedOut, unavailable } from './refusal';
import type { Services } from './services';
import { tokenRoom, userRoom } from './sockets';

const MAX_ROOMS = 40;
const topicGates = new Map([
  ['event', gateFor('member', 'events')],
  ['door', gateFor('staff', 'events')],
]);

function followTopics(socket: Socket, user: Caller, services: Services): void {
  const wanted = new Set<string>();

  async function follow(topic: string): Promise<boolean> {
    const [kind = '', eventId = ''] = topic.split(':');
    const gate = topicGates.get(kind);
    if (!gate || wanted.size >= MAX_ROOMS) return false;
    wanted.add(topic);
    await gate(services.database.db, user, eventId);
    if (wanted.has(topic)) await socket.join(topic);
    return true;
  }

  socket.on('follow', async (topic: unknown, acknowledge: unknown) => {
    const following =
      typeof topic === 'string' &&
      (await follow(topic).catch((error: unknown) => {
        if (!(error instanceof Refusal)) services.report(error);
        wanted.delete(topic);
        return false;
      }));
    if (typeof acknowledge === 'function') acknowledge(following);
  });
  socket.on('unfollow', (topic: unknown) => {
    if (typeof topic === 'string' && wanted.delete(topic)) void socket.leave(topic);
  });
}

/** Lets in sockets that carry a good auth token. A refusal reaches the client as the `data` of `connect_error`. */
export function acceptSockets(services: Services, authenticate: Authenticate, domains: Domain[]): void {
  const { io } = services.sockets;
  const callers = new WeakMap<Socket, Caller>();

  io.use(async (socket, next) => {
    const refuse = (refusal: Refusal): void => next(Object.assign(new Error(refusal.message), { data: refusal.body }));
    const token: unknown = socket.handshake.auth.token;
    try {
      const user = typeof token === 'string' ? await authenticate(new Context(services), token) : undefined;
      if (!user) return refuse(signedOut());
      callers.set(socket, user);
      next();
    } catch (error) {
      services.report(error);
      refuse(unavailable());
    }
  });

  io.on('connection', (socket) => {
    const user = callers.get(socket);
    if (!user) return;
    void socket.join([userRoom(user.id), tokenRoom(user.tokenHash)]);
    followTopics(socket, user, services);
    for (const domain of domains) domain.onSocket?.(socket, user, services);
  });
}
