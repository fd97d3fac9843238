/** Returns a house's knowledge items, split into its timeline, oldest first, and its other stories. */
export function getHouseKnowledge(catalog, brandId) {
  const items = catalog.knowledgeItems.filter(item => item.houseId === brandId);
  return {
    timeline: items
      .filter(item => item.kind === 'timeline')
      .sort((first, second) => first.year - second.year),
    stories: items.filter(item => item.kind !== 'timeline'),
  };
}

export function getBrandsWithTimeline(catalog) {
  const houseIds = new Set(
    catalog.knowledgeItems
      .filter(item => item.kind === 'timeline')
      .map(item => item.houseId),
  );
  return catalog.brands.filter(brand => houseIds.has(brand.id));
}
