import { sumBy } from '@toeboard/shared';
import { sql, type SQL } from 'drizzle-orm';
import { types } from 'pg';

// `pg` sends a Buffer parameter in PostgreSQL's binary format, but has no encoder for it. The layout
// is that of `array_recv`: a header, then each element as its byte length followed by its bytes.

const INT32_BYTES = 4;
const NULL_LENGTH = -1;
const UUID_BYTES = 16;

interface ElementType {
  oid: number;
  getByteLength: (value: string) => number;
  /** Returns the number of bytes that it wrote. */
  writeBytes: (buffer: Buffer, value: string, offset: number) => number;
}

const ELEMENT_TYPES: Record<'text' | 'uuid', ElementType> = {
  text: {
    oid: types.builtins.TEXT,
    getByteLength: (value) => Buffer.byteLength(value),
    writeBytes: (buffer, value, offset) => buffer.write(value, offset),
  },
  uuid: {
    oid: types.builtins.UUID,
    getByteLength: () => UUID_BYTES,
    writeBytes(buffer, value, offset) {
      const digits = value.replaceAll('-', '');
      const byteCount = buffer.write(digits, offset, UUID_BYTES, 'hex');
      if (byteCount === UUID_BYTES && digits.length === 2 * UUID_BYTES) return byteCount;
      throw new Error(`"${value}" is not a UUID`);
    },
  },
};

function encodeArray(
  { oid, getByteLength, writeBytes }: ElementType,
  values: readonly (string | null)[],
): Buffer {
  const dimensionCount = 1;
  const hasNulls = Number(values.includes(null));
  const lowerBound = 1;
  const header = [dimensionCount, hasNulls, oid, values.length, lowerBound];
  const valueByteCount = sumBy(values, (value) => (value === null ? 0 : getByteLength(value)));
  const buffer = Buffer.alloc((header.length + values.length) * INT32_BYTES + valueByteCount);

  let offset = 0;
  for (const field of header) offset = buffer.writeInt32BE(field, offset);
  for (const value of values) {
    const byteCount = value === null ? 0 : writeBytes(buffer, value, offset + INT32_BYTES);
    offset = buffer.writeInt32BE(value === null ? NULL_LENGTH : byteCount, offset) + byteCount;
  }
  return buffer;
}

/** Binds `values` as an array parameter that Node does not escape and PostgreSQL does not parse. */
export function bindBinaryArray(
  typeName: keyof typeof ELEMENT_TYPES,
  values: readonly (string | null)[],
): SQL {
  return sql`${sql.param(encodeArray(ELEMENT_TYPES[typeName], values))}::${sql.raw(typeName)}[]`;
}
