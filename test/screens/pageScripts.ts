// Playwright serializes each function here and runs it in the page, so none may refer to anything outside itself.

/** Navigates as the browser's history buttons do, without loading the bundle again. */
export function navigateInPage(url: string): void {
  history.pushState(null, '', url);
  dispatchEvent(new PopStateEvent('popstate'));
}

export function waitForDomIdle(idleMs: number): Promise<void> {
  return new Promise((resolve) => {
    let timer = setTimeout(finishWaiting, idleMs);
    const observer = new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(finishWaiting, idleMs);
    });
    function finishWaiting(): void {
      observer.disconnect();
      resolve();
    }
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  });
}

export function areImagesLoaded(): boolean {
  return [...document.images].every((image) => {
    const { width, top, left } = image.getBoundingClientRect();
    const isOnScreen = width > 0 && top < innerHeight && left < innerWidth;
    return image.complete || !isOnScreen;
  });
}

interface ReactHook {
  memoizedState?: { fontScale?: number } | null;
  queue?: { dispatch: (state: object) => void } | null;
  next?: ReactHook | null;
}

interface ReactFiber {
  return: ReactFiber | null;
  memoizedState: ReactHook | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Sets the `fontScale` of each mounted `useWindowDimensions`, which react-native-web fixes at 1. */
export function setFontScale(fontScale: number): void {
  const fibers = new Set<ReactFiber>();
  for (const element of document.querySelectorAll('div')) {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    let fiber = (fiberEntry?.[1] ?? null) as ReactFiber | null;
    for (; fiber && !fibers.has(fiber); fiber = fiber.return) fibers.add(fiber);
  }
  for (const fiber of fibers) {
    for (let hook: ReactHook | null | undefined = fiber.memoizedState; hook; hook = hook.next) {
      if (hook.memoizedState?.fontScale) hook.queue?.dispatch({ ...hook.memoizedState, fontScale });
    }
  }
}

/**
 * Emulates a phone's text size setting. Cancel the returned animations to undo it.
 * react-native-web drops the props that limit font scaling, so they are read from the React tree.
 */
export function scaleText(fontScale: number): Animation[] {
  function getScaleLimit(element: Element): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    for (let fiber = (fiberEntry?.[1] ?? null) as ReactFiber | null; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  // Every size is read before any is changed, because nested text inherits its size.
  const targets = [...document.querySelectorAll('[dir="auto"], input, textarea')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(fontScale, getScaleLimit(element));
    return {
      element,
      style: { fontSize: `calc(${fontSize} * ${scale})`, lineHeight: `calc(${lineHeight} * ${scale})` },
    };
  });
  return targets.map(({ element, style }) => element.animate(style, { fill: 'forwards' }));
}

/** Returns the texts and controls that are cut off at the left or right, other than by scrolling or an ellipsis. */
export function listClippedContent(): string[] {
  const TOLERANCE_PX = 1;
  /** An input of at most this many characters, such as an amount, must show its whole value. */
  const SHORT_VALUE_LENGTH = 12;

  function isValueClipped(element: Element): boolean {
    if (!(element instanceof HTMLInputElement) || element.value.length > SHORT_VALUE_LENGTH) return false;
    return element.scrollWidth > element.clientWidth + TOLERANCE_PX;
  }

  function isClipped(element: Element): boolean {
    const { left, right } = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, textOverflow } = getComputedStyle(ancestor);
      if (overflowX === 'auto' || overflowX === 'scroll' || textOverflow === 'ellipsis') return false;
      const bounds = ancestor.getBoundingClientRect();
      const isOutside = left < bounds.left - TOLERANCE_PX || right > bounds.right + TOLERANCE_PX;
      if (overflowX !== 'visible' && isOutside) return true;
    }
    return false;
  }

  return [...document.querySelectorAll('[dir="auto"], input, textarea, [role="button"]')]
    .filter((element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
    .filter((element) => isClipped(element) || isValueClipped(element))
    .map((element) => element.ariaLabel ?? element.textContent);
}
