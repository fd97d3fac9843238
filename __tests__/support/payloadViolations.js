import {findPayloadViolation} from '../../src/backup/payloadValidation';
import {readFixturePayload} from './backup';

const [OWN_PROFILE] = readFixturePayload().tables.profiles;

export function findViolationAfter(modifyTables) {
  const payload = readFixturePayload();
  modifyTables(payload.tables);
  return findPayloadViolation(payload);
}

/** Changes one value in the first row of OWN_PROFILE. */
export function findViolationWithValue(tableName, columnName, value) {
  return findViolationAfter(tables => {
    tables[tableName].find(row => (row.profileId ?? row.id) === OWN_PROFILE.id)[
      columnName
    ] = value;
  });
}
