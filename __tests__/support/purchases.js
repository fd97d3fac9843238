import {saveCollectionItem} from '../../src/queries/collectionItems';
import {savePurchase} from '../../src/queries/purchases';
import {PROFILE_ID, TIMESTAMP, TODAY} from './database';

export const PERFUME_ID = 'guerlain-shalimar';

/** Saves the purchase "purchase": SAR 85 today, unless fields says otherwise. */
export function insertPurchase(database, fields, profileId = PROFILE_ID) {
  const purchase = {
    id: 'purchase',
    title: 'Oud oil',
    amountMinorUnits: 8500,
    currency: 'SAR',
    date: TODAY,
    category: 'perfume',
    ...fields,
  };
  return savePurchase(database, profileId, purchase, TIMESTAMP);
}

/** Saves the collection item "item": an owned Shalimar, unless fields says otherwise. */
export function insertItem(database, fields, profileId = PROFILE_ID) {
  const item = {id: 'item', perfumeId: PERFUME_ID, kind: 'owned', ...fields};
  return saveCollectionItem(database, profileId, item, TIMESTAMP);
}
