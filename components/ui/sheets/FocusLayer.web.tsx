import { useEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A view that screen readers and the Tab key can enter only while `isActive`. On activation, focus returns to
 * the element that last had it, or moves to the layer itself.
 */
export function FocusLayer({ isActive, ...viewProps }: ViewProps & { isActive: boolean }): ReactElement {
  const wrapperRef = useRef<HTMLDivElement>(null);
  const lastFocusedRef = useRef<Element>(null);

  useEffect(() => {
    const target = lastFocusedRef.current ?? wrapperRef.current?.firstElementChild;
    if (isActive && target instanceof HTMLElement) target.focus({ preventScroll: true });
  }, [isActive]);

  return (
    <div
      ref={wrapperRef}
      inert={!isActive}
      className="web:contents web:[&>*]:outline-none"
      onFocus={(event) => {
        lastFocusedRef.current = event.target;
      }}
    >
      <View tabIndex={-1} aria-hidden={!isActive} {...viewProps} />
    </div>
  );
}
