export async function insertSampleWellbeing() {}
