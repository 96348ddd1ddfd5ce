import { randomUUID } from 'node:crypto';
import type { Device } from '../../src/types/device';
import type { NetworkCall } from '../fakes/network';

/** As if the outbox lived in memory: punches are sent without being saved. */
export function neverSavingPunches(device: Device): Device {
  return {
    ...device,
    async openStorage() {
      const storage = await device.openStorage();
      return {
        ...storage,
        set: (key, value) => key.includes('/punch/') || storage.set(key, value),
      };
    },
  };
}

/** As if the server did not know a resend: a punch gets a new id from its second arrival on. */
export function forgettingIds(): (call: NetworkCall) => NetworkCall {
  const arrived = new Set<string>();

  async function deliverRenamed(call: NetworkCall) {
    const { punches } = JSON.parse(String(call.body)) as {
      punches: { id: string }[];
    };
    const renamed = punches.map(punch =>
      arrived.has(punch.id) ? { ...punch, id: randomUUID() } : punch,
    );
    punches.forEach(({ id }) => arrived.add(id));
    const reply = await call.deliver(
      Buffer.from(JSON.stringify({ punches: renamed })),
    );
    const text = renamed.reduce(
      (body, { id }, index) => body.replace(id, punches[index]?.id ?? id),
      await reply.text(),
    );
    return new Response(text, reply);
  }

  return call =>
    call.name === 'POST /sync/punches'
      ? { ...call, deliver: () => deliverRenamed(call) }
      : call;
}
