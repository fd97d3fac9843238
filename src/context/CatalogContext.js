import {createContext, useContext} from 'react';
import {buildSearchIndex} from '../catalog/search';

export const CatalogContext = createContext(null);
export const TriggerContext = createContext([]);

const searchIndexes = new WeakMap();

/** Returns the catalog together with the active profile's own perfumes. */
export function useCatalog() {
  return useContext(CatalogContext);
}

export function useSearchIndex() {
  const catalog = useCatalog();
  if (!searchIndexes.has(catalog)) {
    searchIndexes.set(catalog, buildSearchIndex(catalog));
  }
  return searchIndexes.get(catalog);
}

export function useTriggerNoteIds() {
  return useContext(TriggerContext);
}
