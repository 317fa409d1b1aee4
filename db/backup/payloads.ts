import { gunzipSync, gzipSync, strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import { BackupFileError } from '@/core/backup';
import { idSchema } from '@/core/records/fields';
import { RECORD_KINDS, RECORD_SCHEMAS, type RecordKind } from '@/core/records/kinds';
import type { RecordVersion } from '@/core/records/versions';

import { MAX_PAYLOAD_BYTES } from './frames';

const timestampSchema = z.int().min(0).max(Date.UTC(9999, 0));
const countSchema = z.int().min(0);

const manifestSchema = z.object({ createdAt: timestampSchema, recordCount: countSchema, photoCount: countSchema });

const versionSchema = z
  .object({ id: idSchema, updatedAt: timestampSchema, deletedAt: timestampSchema.nullable(), data: z.unknown() })
  .refine(({ deletedAt, data }) => deletedAt !== null || data !== null, 'data can be null only if deletedAt is set');

const pageSchema = z
  .object({ kind: z.enum(RECORD_KINDS), records: z.array(versionSchema) })
  .transform(({ kind, records }): RecordPage => ({
    kind,
    records: records.map(({ data, ...metadata }) => ({
      kind,
      ...metadata,
      data: data === null ? null : RECORD_SCHEMAS[kind].parse(data),
    })),
  }));

export type Manifest = z.output<typeof manifestSchema>;

export interface RecordPage {
  kind: RecordKind;
  records: RecordVersion[];
}

export function encodePayload(value: Manifest | RecordPage): Uint8Array {
  return gzipSync(strToU8(JSON.stringify(value)), { level: 1, mtime: 0 });
}

function decodePayload<Value>(payload: Uint8Array, schema: z.ZodType<Value>): Value {
  try {
    // fflate allocates the size that the last four bytes of a gzip member state.
    const size = new DataView(payload.buffer, payload.byteOffset).getUint32(payload.length - 4, true);
    if (size > MAX_PAYLOAD_BYTES) throw new RangeError(`uncompressed size ${size} exceeds ${MAX_PAYLOAD_BYTES}`);
    return schema.parse(JSON.parse(strFromU8(gunzipSync(payload))));
  } catch (error) {
    throw new BackupFileError('damaged', `invalid payload: ${String(error)}`);
  }
}

export function decodeManifest(payload: Uint8Array): Manifest {
  return decodePayload(payload, manifestSchema);
}

export function decodeRecordPage(payload: Uint8Array): RecordPage {
  return decodePayload(payload, pageSchema);
}
