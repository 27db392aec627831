/** Marks a toggle button as on. Browsers read `aria-pressed`, which phones do not know. */
export function selectedState(selected: boolean | undefined): object {
  return selected === undefined
    ? {}
    : { 'aria-pressed': selected, accessibilityState: { selected } };
}
