import {SCHEMA_VERSION} from '../database/migrations';
import {isTimestamp, ROW_SCHEMAS} from './rowSchemas';
import {findRelationViolation} from './tableRelations';

// The rules are plain functions, because a schema library would add 0.7 MB to the release bytecode.

const isObject = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const PAYLOAD_SHAPE = {
  schemaVersion: value => value === SCHEMA_VERSION,
  createdAt: isTimestamp,
  tables: isObject,
};
const TABLES_SHAPE = {
  ...Object.fromEntries(
    Object.keys(ROW_SCHEMAS).map(tableName => [tableName, Array.isArray]),
  ),
  profiles: rows => Array.isArray(rows) && rows.length > 0,
};

/** Returns a path suffix and a problem, or undefined if value has exactly the keys of shape and each passes its rule. */
function findShapeViolation(value, shape) {
  if (!isObject(value)) {
    return ': not an object';
  }
  const keys = Object.keys(shape);
  const invalidKey = keys.find(key => !shape[key](value[key]));
  if (invalidKey) {
    return `.${invalidKey}: invalid`;
  }
  return Object.keys(value).length === keys.length
    ? undefined
    : ': unknown key';
}

function findRowViolation(tables) {
  for (const [tableName, {shape, isConsistent}] of Object.entries(
    ROW_SCHEMAS,
  )) {
    for (const [index, row] of tables[tableName].entries()) {
      const violation =
        findShapeViolation(row, shape) ??
        (isConsistent?.(row) === false && ': inconsistent columns');
      if (violation) {
        return `payload.tables.${tableName}.${index}${violation}`;
      }
    }
  }
  return undefined;
}

/** Returns a description of the first rule that payload breaks, or undefined if it can be restored. */
export function findPayloadViolation(payload) {
  const payloadViolation = findShapeViolation(payload, PAYLOAD_SHAPE);
  if (payloadViolation) {
    return `payload${payloadViolation}`;
  }
  const tablesViolation = findShapeViolation(payload.tables, TABLES_SHAPE);
  if (tablesViolation) {
    return `payload.tables${tablesViolation}`;
  }
  return (
    findRowViolation(payload.tables) ?? findRelationViolation(payload.tables)
  );
}
