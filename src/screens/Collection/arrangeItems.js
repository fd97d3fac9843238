import {getPerfume} from '../../catalog/lookups';
import {searchPerfumes} from '../../catalog/search';
import {sortByName} from '../../catalog/sorting';

export const SORT_ORDERS = ['date', 'name', 'rating'];

function sortItemsByName(items, language) {
  const itemsByPerfumeId = new Map(items.map(item => [item.perfumeId, item]));
  return sortByName(
    items.map(item => item.perfume),
    language,
  ).map(perfume => itemsByPerfumeId.get(perfume.id));
}

/** Returns the items of one kind that match text, each with its perfume. items arrive newest first. */
export function arrangeItems(
  items,
  {catalog, searchIndex, kind, text, sortOrder, language},
) {
  const matchingIds = text.trim()
    ? new Set(searchPerfumes(searchIndex, {text}).map(perfume => perfume.id))
    : null;
  const matchingItems = items
    .filter(
      item =>
        item.kind === kind && (!matchingIds || matchingIds.has(item.perfumeId)),
    )
    .map(item => ({...item, perfume: getPerfume(catalog, item.perfumeId)}));

  if (sortOrder === 'date') {
    return matchingItems;
  }
  const itemsByName = sortItemsByName(matchingItems, language);
  return sortOrder === 'name'
    ? itemsByName
    : itemsByName.sort(
        (first, second) => (second.rating ?? 0) - (first.rating ?? 0),
      );
}
