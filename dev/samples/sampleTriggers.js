export async function insertSampleTriggers() {}
