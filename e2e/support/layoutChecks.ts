/** Lists the layout faults of the current screen. It runs in the page, so it imports nothing. */
export function listLayoutFaults(): string[] {
  const MIN_TARGET_SIZE = 47.5;
  const TARGET_SELECTOR = "button, [role=button], [role=tab], [role=radio], [role=checkbox]";
  const IGNORED_SELECTOR = "[aria-hidden=true], .status-bar, .leaflet-container, svg";
  const AMOUNT_PATTERN = /[+−]?₺[\d.,]+\d/g;
  const RAW_VALUE_PATTERN = /^[a-z]+([._][a-z]\w*)+$|\{\{|\b(undefined|null|NaN|Invalid Date)\b/;
  const HOST_NAME_PATTERN = /\.(tr|com|org)$/;

  const isShown = (element: Element) =>
    element.checkVisibility() && !element.closest(IGNORED_SELECTOR);

  function isInHorizontalScroller(element: Element | null): boolean {
    if (!element) return false;
    const isScroller = getComputedStyle(element).overflowX === "auto";
    return isScroller || isInHorizontalScroller(element.parentElement);
  }

  function listTargetFaults(target: Element): string[] {
    const { width, height } = target.getBoundingClientRect();
    if (Math.min(width, height) >= MIN_TARGET_SIZE) return [];
    const name = target.ariaLabel ?? target.textContent;
    return [`target is ${Math.round(width)}x${Math.round(height)}: ${name}`];
  }

  function listTextFaults(node: Text, parent: Element): string[] {
    const faults: string[] = [];
    const range = document.createRange();
    range.selectNode(node);
    const isTruncated = getComputedStyle(parent).textOverflow === "ellipsis";
    const overflowsWindow = range.getBoundingClientRect().right > window.innerWidth + 1;
    if (overflowsWindow && !isTruncated && !isInHorizontalScroller(parent)) {
      faults.push(`text overflows the window: ${node.data}`);
    }
    if (RAW_VALUE_PATTERN.test(node.data) && !HOST_NAME_PATTERN.test(node.data)) {
      faults.push(`text is a raw value: ${node.data}`);
    }
    for (const amount of node.data.matchAll(AMOUNT_PATTERN)) {
      range.setStart(node, amount.index);
      range.setEnd(node, amount.index + amount[0].length);
      const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
      const isCutOff = isTruncated && parent.scrollWidth > parent.clientWidth;
      if (lineCount > 1 || isCutOff) faults.push(`amount is split or cut off: ${amount[0]}`);
    }
    return faults;
  }

  return [...document.querySelectorAll("body *:not(script, style, noscript, textarea)")]
    .filter(isShown)
    .flatMap((element) => [
      ...(element.matches(TARGET_SELECTOR) ? listTargetFaults(element) : []),
      ...[...element.childNodes]
        .filter((node) => node instanceof Text)
        .flatMap((node) => listTextFaults(node, element)),
    ]);
}
