export async function insertSampleStories() {}
