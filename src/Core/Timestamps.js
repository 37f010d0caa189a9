export const createTimestamp = () => new Date().toISOString();
