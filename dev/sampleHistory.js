export async function loadSampleHistory() {}
