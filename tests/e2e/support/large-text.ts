/** Browsers have no switch for text size alone, so every text on the page is doubled, now and as it appears. */
export function doubleText() {
  const sized = new WeakSet();
  const enlarge = () => {
    const fresh = [...document.querySelectorAll("[dir=auto], input")].filter((text) => !sized.has(text));
    for (const text of fresh) {
      const { fontSize, lineHeight } = getComputedStyle(text);
      sized.add(text);
      text.style.fontSize = `${2 * parseFloat(fontSize)}px`;
      text.style.lineHeight = `${2 * parseFloat(lineHeight)}px`;
    }
  };
  new MutationObserver(enlarge).observe(document, { childList: true, subtree: true });
}
