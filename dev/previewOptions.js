/** Reads an option from the page's query string, on every call, so that it can change while the app runs. */
export function getPreviewOption(name) {
  return new URLSearchParams(location.search).get(name);
}
