import { CELL_SELECTOR } from './ListCell';

const CONTROL_SELECTOR = ':is([tabindex="0"], input, textarea):not(:disabled)';

interface ControlSnapshot {
  element: HTMLElement;
  name: string | null;
  cellIndex: string | undefined;
}

/** A focused control and its surroundings, which cannot be read once it has been removed. */
export interface FocusSnapshot {
  control: ControlSnapshot;
  /** From the closest outwards. Starts at the list for a control in a cell, which can be recycled. */
  ancestors: HTMLElement[];
  /** The following controls, then the preceding ones, each from the closest. */
  neighbors: ControlSnapshot[];
}

function listControls(container: HTMLElement): HTMLElement[] {
  return [...container.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)];
}

function listAncestors({ parentElement }: Element, scene: HTMLElement): HTMLElement[] {
  if (!parentElement || parentElement === scene) return [scene];
  return [parentElement, ...listAncestors(parentElement, scene)];
}

function captureControl(element: HTMLElement): ControlSnapshot {
  return {
    element,
    name: element.getAttribute('aria-label') ?? element.textContent,
    cellIndex: element.closest<HTMLElement>(CELL_SELECTOR)?.dataset.cellIndex,
  };
}

/** True also if a list has recycled the element for another row. */
function isRemoved({ element, name, cellIndex }: ControlSnapshot): boolean {
  const current = captureControl(element);
  return !element.isConnected || (current.cellIndex !== cellIndex && current.name !== name);
}

export function captureFocus(element: HTMLElement, scene: HTMLElement): FocusSnapshot {
  const controls = listControls(scene).map(captureControl);
  const index = controls.findIndex((control) => control.element === element);
  return {
    control: captureControl(element),
    ancestors: listAncestors(element.closest(CELL_SELECTOR) ?? element, scene),
    neighbors: [...controls.slice(index + 1), ...controls.slice(0, index).reverse()],
  };
}

/** Focuses the closest remaining control if `control` was removed and nothing else took focus. */
export function recoverFocus({ control, ancestors, neighbors }: FocusSnapshot): void {
  const { activeElement, body } = document;
  const hasFocusMoved = activeElement !== body && activeElement !== control.element;
  if (hasFocusMoved || !isRemoved(control)) return;

  const container = ancestors.find(
    (ancestor) => ancestor.isConnected && ancestor.querySelector(CONTROL_SELECTOR),
  );
  if (!container) return;
  const neighbor = neighbors.find(
    (candidate) => container.contains(candidate.element) && !isRemoved(candidate),
  );
  (neighbor?.element ?? listControls(container)[0])?.focus({ preventScroll: true });
}
