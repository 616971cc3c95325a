import type { Backend } from './backend';

declare global {
  var sharedBackend: Backend;
}

export default async function stopSharedBackend() {
  await globalThis.sharedBackend.stop();
}
