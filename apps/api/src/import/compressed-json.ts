import { constants, deflateSync, inflateSync } from 'node:zlib';

export function compressJson(value: unknown): Uint8Array {
  return deflateSync(JSON.stringify(value), { level: constants.Z_BEST_SPEED });
}

export function decompressJson<Value>(bytes: Uint8Array): Value {
  return JSON.parse(inflateSync(bytes).toString());
}
