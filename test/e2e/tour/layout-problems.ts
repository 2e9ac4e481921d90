/** Lists the faulty controls and texts on screen. It runs in the page, so it can use no outer name. */
export function listLayoutProblems(isEllipsisAllowed: boolean): string[] {
  // 44 points, less Chromium's subpixel rounding.
  const MIN_TARGET_SIZE = 43.9;
  const TOLERANCE_PX = 1;
  const CONTROL_SELECTOR =
    'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
  const problems: string[] = [];

  function reportProblem(problem: string, element: Element) {
    const name = element.ariaLabel ?? element.textContent;
    problems.push(`${problem}: "${name.slice(0, 60)}"`);
  }

  /** Skips covered screens, and the transparent fields that only hold the keyboard. */
  function listVisibleElements(selector: string): HTMLElement[] {
    const modal = [...document.querySelectorAll('[aria-modal]')].at(-1);
    return [
      ...(modal ?? document).querySelectorAll<HTMLElement>(selector),
    ].filter(
      element =>
        element.checkVisibility({
          opacityProperty: true,
          visibilityProperty: true,
        }) && !element.closest('[aria-hidden=true]'),
    );
  }

  function checkControl(control: HTMLElement) {
    const { width, height } = control.getBoundingClientRect();
    if (!control.ariaLabel) {
      reportProblem('Control without a name', control);
    }
    if (Math.min(width, height) < MIN_TARGET_SIZE) {
      reportProblem(`Target of ${width} x ${height}`, control);
    }
  }

  /** Compares `element` with each ancestor, up to a view that scrolls sideways. */
  function checkOverflow(element: HTMLElement) {
    const { left, right } = element.getBoundingClientRect();
    let ancestor = element.parentElement;
    while (ancestor && getComputedStyle(ancestor).overflowX !== 'auto') {
      const bounds = ancestor.getBoundingClientRect();
      const overflowPx = Math.max(bounds.left - left, right - bounds.right);
      const { backgroundColor, overflowX } = getComputedStyle(ancestor);
      const hasVisibleEdge =
        overflowX === 'hidden' || backgroundColor !== 'rgba(0, 0, 0, 0)';
      if (hasVisibleEdge && overflowPx > TOLERANCE_PX) {
        reportProblem('Overflows its container', element);
        return;
      }
      ancestor = ancestor.parentElement;
    }
  }

  function checkClipping(text: HTMLElement) {
    const lineHeight = parseFloat(getComputedStyle(text).lineHeight);
    if (
      text.scrollWidth > text.clientWidth ||
      text.scrollHeight - text.clientHeight > lineHeight / 2
    ) {
      reportProblem('Clipped text', text);
    }
  }

  function checkWordBreaks(text: HTMLElement) {
    const range = document.createRange();
    for (const node of text.childNodes) {
      for (const word of node.nodeValue?.matchAll(
        /(?<!\S)\p{L}+(?=[.,:?]?(\s|$))/gu,
      ) ?? []) {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        if (range.getClientRects().length > 1) {
          reportProblem(`Line break inside "${word[0]}"`, text);
        }
      }
    }
  }

  for (const control of listVisibleElements(CONTROL_SELECTOR)) {
    checkControl(control);
    checkOverflow(control);
  }
  // The code field's cells lie under its input, which is their control.
  for (const element of listVisibleElements(
    'div[tabindex]:not([role], :has(~ input))',
  )) {
    if (getComputedStyle(element).cursor === 'pointer') {
      reportProblem('Control without a role', element);
    }
  }
  for (const text of listVisibleElements('[dir=auto]:not(input, textarea)')) {
    checkOverflow(text);
    if (!isEllipsisAllowed) {
      checkClipping(text);
    }
    checkWordBreaks(text);
  }
  return problems;
}
