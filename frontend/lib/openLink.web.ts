/** A web page gets its own tab, so that the app and what was typed in it stay. */
export function openLink(url: string) {
  window.open(url, /^https?:/.test(url) ? "_blank" : "_self", "noopener");
}
