import { Fragment } from 'react';

export const STACK_PRESENTATION = 'card';

/** A native stack keeps the layout of a covered screen, so phones need no wrapper. */
export const StackScene = Fragment;
