// The SignalR JSON hub protocol: src/SignalR/docs/specs/HubProtocol.md in dotnet/aspnetcore.
import { z } from 'zod';
import { decodeJson } from '../decode-json';

export const MAX_HUB_MESSAGE_BYTES = 32 * 1024;

const RECORD_SEPARATOR = '\u001e';

export const MessageType = { invocation: 1, completion: 3, ping: 6, close: 7 } as const;

export const handshakeSchema = z.object({
  protocol: z.literal('json'),
  version: z.literal([1, 2]),
});

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal(MessageType.invocation),
    invocationId: z.string().optional(),
    target: z.string(),
    arguments: z.array(z.unknown()),
  }),
  z.object({ type: z.literal([MessageType.ping, MessageType.close]) }),
]);

export function encodeRecord(message: object): string {
  return JSON.stringify(message) + RECORD_SEPARATOR;
}

/** Returns the frame's records, or undefined if the last one lacks its separator. */
export function decodeFrame(frame: string): unknown[] | undefined {
  const records = frame.split(RECORD_SEPARATOR);
  return records.pop() === '' ? records.map(decodeJson) : undefined;
}
