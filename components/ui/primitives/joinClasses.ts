/** Joins the truthy class names. It does not resolve conflicts: pass one class per CSS property. */
export function joinClasses(...classNames: (string | false | null | undefined)[]): string {
  return classNames.filter(Boolean).join(' ');
}
