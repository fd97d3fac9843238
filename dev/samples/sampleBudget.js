export async function insertSampleBudget() {}
