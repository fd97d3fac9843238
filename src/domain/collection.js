import {cleanNumericText} from './numbers';
import {MAXIMUM_LONG_TEXT_LENGTH, validateText} from './text';

/** In the order of precedence for a perfume's rating and comment. */
export const COLLECTION_KINDS = ['owned', 'sample', 'wishlist'];
export const RATING_STEP = 0.5;
export const MAXIMUM_RATING = 5;
export const MAXIMUM_SIZE_ML = 5000;

const MAXIMUM_SIZE_TEXT_LENGTH = 32;

/** Returns {sizeMl}, which is null for empty text, or {errorCode}. */
export function parseSizeMl(text) {
  if (text.trim().length > MAXIMUM_SIZE_TEXT_LENGTH) {
    return {errorCode: 'invalid'};
  }
  const sizeText = cleanNumericText(text)
    .replace(/\s*(ml|مل)$/i, '')
    .replace(/[,،٫]/, '.');
  if (sizeText === '') {
    return {sizeMl: null};
  }
  // '1,000' could be one thousand or one.
  if (/^\d+[.٬]\d{3}$/.test(sizeText)) {
    return {errorCode: 'ambiguous'};
  }
  if (!/^(\d+\.?|\d*\.\d{1,2})$/.test(sizeText)) {
    return {errorCode: 'invalid'};
  }
  const sizeMl = Number(sizeText);
  return sizeMl > 0 && sizeMl <= MAXIMUM_SIZE_ML
    ? {sizeMl}
    : {errorCode: 'outOfRange'};
}

export function validateReview({kind, comment}) {
  return {
    kind: kind ? undefined : {key: 'collection.kindRequired'},
    comment: validateText(comment, {maximumLength: MAXIMUM_LONG_TEXT_LENGTH}),
  };
}

export function validateCollectionItem(values) {
  const {errorCode} = parseSizeMl(values.sizeText);
  return {
    ...validateReview(values),
    sizeText: errorCode && {
      key: `collection.sizeErrors.${errorCode}`,
      values: {maximumSize: MAXIMUM_SIZE_ML},
    },
  };
}

/** Of one perfume's items, returns the one that holds its rating and comment. */
export function findReviewedItem(items) {
  return COLLECTION_KINDS.map(kind =>
    items.find(item => item.kind === kind),
  ).find(Boolean);
}

/** Keeps targetItem's values, fills its gaps from movedItem, and keeps both comments. */
export function mergeItems(targetItem, movedItem) {
  const comments = new Set(
    [targetItem.comment, movedItem.comment].filter(Boolean),
  );
  return {
    ...targetItem,
    rating: targetItem.rating ?? movedItem.rating,
    sizeMl: targetItem.sizeMl ?? movedItem.sizeMl,
    purchaseId: targetItem.purchaseId ?? movedItem.purchaseId,
    comment: [...comments].join('\n\n') || null,
  };
}
