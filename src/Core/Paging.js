/**
 * Awaits `onPage(page)` for each page, until one is empty. `loadPage(after)`
 * gets the last item of the previous page, or undefined for the first page.
 */
export const forEachPage = async (loadPage, onPage) => {
  let page = await loadPage(undefined);
  while (page.length > 0) {
    const after = page[page.length - 1];
    await onPage(page);
    page = await loadPage(after);
  }
};
