export const sumBy = (items, getAmount) =>
  items.reduce((sum, item) => sum + getAmount(item), 0);
