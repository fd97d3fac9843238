import * as z from 'zod/mini';
import {SCHEMA_VERSION} from '../database/migrations';
import {ROW_SCHEMAS, timestamp} from './rowSchemas';
import {findRelationViolation} from './tableRelations';

const TABLE_SCHEMAS = Object.fromEntries(
  Object.entries(ROW_SCHEMAS).map(([tableName, rowSchema]) => [
    tableName,
    z.array(rowSchema),
  ]),
);

const PAYLOAD_SCHEMA = z.compile(
  z.strictObject({
    schemaVersion: z.literal(SCHEMA_VERSION),
    createdAt: timestamp,
    tables: z.strictObject({
      ...TABLE_SCHEMAS,
      profiles: TABLE_SCHEMAS.profiles.check(z.minLength(1)),
    }),
  }),
);

/** Returns a description of the first rule that payload breaks, or undefined if it can be restored. */
export function findPayloadViolation(payload) {
  const {error} = PAYLOAD_SCHEMA.safeParse(payload);
  if (error) {
    const [{path, code}] = error.issues;
    return `${['payload', ...path].join('.')}: ${code}`;
  }
  return findRelationViolation(payload.tables);
}
