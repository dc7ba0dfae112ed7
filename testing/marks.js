import { marksOf } from '#core';

/** The marks that a form is given for an NF-e with these facts. */
export const standingWith = facts => marksOf({ model: '55', ...facts }, 0);

export const CANCELLED = standingWith({ verdict: 'cancelled' });
