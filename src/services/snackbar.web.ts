import { RADII, SHADOWS, SIZES, SNACKBAR_COLORS, SPACE, TEXT_STYLES } from '@/src/constants/theme';

import { SNACKBAR_DURATION_MS, type SnackbarMessage } from './snackbar.types';

const SNACKBAR_STYLE = `
  position: fixed; z-index: 10000; inset: auto ${SPACE.md}px ${SIZES.snackbarOffset}px; margin: auto;
  box-sizing: border-box; max-width: ${SIZES.maxContentWidth - 2 * SPACE.md}px; padding: ${SPACE.lg}px;
  display: flex; align-items: center; justify-content: space-between; gap: ${SPACE.md}px;
  border-radius: ${RADII.card}px; box-shadow: ${SHADOWS.raised}; pointer-events: none; white-space: pre-line;
  background: ${SNACKBAR_COLORS.background}; color: ${SNACKBAR_COLORS.text};
  font: ${TEXT_STYLES.body.fontSize}px/${TEXT_STYLES.body.lineHeight}px -apple-system, "Segoe UI", Roboto, sans-serif;`;

const ACTION_STYLE = `
  flex-shrink: 0; min-width: ${SIZES.touchTarget}px; min-height: ${SIZES.touchTarget}px; margin: -${SPACE.md}px 0;
  border: none; background: none; color: ${SNACKBAR_COLORS.action}; font: inherit; font-weight: 700;
  cursor: pointer; pointer-events: auto;`;

let currentSnackbar: HTMLElement | undefined;

/** Draws outside the React tree, as the native snackbar does, so that it stays on screen during navigation. */
export function showSnackbar({ text, action }: SnackbarMessage): void {
  const snackbar = document.createElement('div');
  snackbar.role = 'status';
  snackbar.style.cssText = SNACKBAR_STYLE;
  snackbar.appendChild(document.createElement('span')).textContent = text;

  if (action) {
    const button = snackbar.appendChild(document.createElement('button'));
    button.style.cssText = ACTION_STYLE;
    button.textContent = action.label;
    button.addEventListener('click', () => {
      snackbar.remove();
      action.onPress();
    });
  }

  currentSnackbar?.remove();
  currentSnackbar = document.body.appendChild(snackbar);
  setTimeout(() => snackbar.remove(), SNACKBAR_DURATION_MS);
}
