/**
 * Runs in the page and describes what a reviewer could overlook: small touch targets, text that
 * leaves the window, words broken across lines and, if `isArabic`, Latin digits. Text inside an
 * element with the test id "verbatim", such as a citation or a store price, is left as it is.
 */
export function findLayoutDefects(isArabic) {
  const MIN_TARGET_SIZE = 43;
  const defects = [];

  const controlSelector = ["button", "link", "radio", "slider", "switch", "tab"]
    .map((role) => `[role=${role}]`)
    .join();
  for (const control of document.querySelectorAll(controlSelector)) {
    const { width, height } = control.getBoundingClientRect();
    const acceptsTouches = width > 0 && getComputedStyle(control).pointerEvents !== "none";
    if (acceptsTouches && Math.min(width, height) < MIN_TARGET_SIZE) {
      const name = control.ariaLabel ?? control.textContent;
      defects.push(`target "${name}" is ${Math.round(width)}×${Math.round(height)}`);
    }
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const { currentNode: node } = walker;
    const { parentElement: parent, data: text } = node;
    if (!parent.checkVisibility() || parent.closest("[data-testid=verbatim]")) continue;
    if (isArabic && /[0-9]/.test(text)) defects.push(`Latin digit in "${text}"`);

    for (const { 0: word, index } of text.matchAll(/[\p{Script=Latin}\p{Script=Arabic}\p{N}]+/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rects = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (rects.some(({ left, right }) => left < 0 || right > innerWidth)) {
        defects.push(`"${word}" leaves the window`);
      } else if (rects.some(({ top }) => top !== rects[0].top)) {
        defects.push(`"${word}" is broken across lines`);
      }
    }
  }
  return defects;
}
