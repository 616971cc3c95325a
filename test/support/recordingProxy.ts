import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

const END_OF_HEADERS = '\r\n\r\n';

/** A client masks each WebSocket frame with four bytes that precede its payload (RFC 6455). */
function decodeFrames(bytes: Buffer): string {
  if (bytes.length === 0) return '';
  const shortLength = bytes.readUInt8(1) & 0x7f;
  const [length, maskOffset] = shortLength === 126 ? [bytes.readUInt16BE(2), 4] : [shortLength, 2];
  const payloadOffset = maskOffset + 4;
  const payload = bytes
    .subarray(payloadOffset, payloadOffset + length)
    .map((byte, index) => byte ^ bytes.readUInt8(maskOffset + (index % 4)));
  return `${Buffer.from(payload)}\n${decodeFrames(bytes.subarray(payloadOffset + length))}`;
}

function decodeConnection(chunks: Buffer[]): string {
  const bytes = Buffer.concat(chunks);
  if (!/^upgrade: websocket/im.test(bytes.toString())) return bytes.toString();
  const framesOffset = bytes.indexOf(END_OF_HEADERS) + END_OF_HEADERS.length;
  return `${bytes.subarray(0, framesOffset)}${decodeFrames(bytes.subarray(framesOffset))}`;
}

/**
 * Forwards TCP to `targetUrl` and records every byte that clients send. A request that starts with
 * `dropReplyTo` reaches the server, and its connection is cut when the reply arrives.
 */
export async function startRecordingProxy(targetUrl: string, dropReplyTo?: string) {
  const { hostname, port } = new URL(targetUrl);
  const recordings: Buffer[][] = [];
  const clients: Socket[] = [];

  const server = createServer((client) => {
    const upstream = connect(Number(port), hostname);
    const chunks: Buffer[] = [];
    recordings.push(chunks);
    clients.push(client);
    const isReplyDropped = () =>
      dropReplyTo !== undefined && Buffer.concat(chunks).includes(dropReplyTo);

    client.on('data', (chunk) => chunks.push(chunk)).pipe(upstream);
    upstream.on('data', (chunk) => (isReplyDropped() ? client.destroy() : client.write(chunk)));
    upstream.on('end', () => client.end()).on('error', () => client.destroy());
    client.on('close', () => upstream.destroy()).on('error', () => upstream.destroy());
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    getTraffic: () => recordings.map(decodeConnection).join('\n'),
    async stop() {
      clients.forEach((client) => client.destroy());
      await once(server.close(), 'close');
    },
  };
}
