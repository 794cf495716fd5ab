import type { ReactNode } from 'react';

/** On a phone the stack itself freezes the screens that are out of view. */
export const WhileInView = ({ children }: { children: ReactNode }) => children;
