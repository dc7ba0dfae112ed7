import { HOUR } from './time.js';

/** The hour's block that follows an abuse, for one CNPJ at one service. */
export function abuseGuard({ memory, now }, cnpj, scope) {
  const block = () => memory.set(cnpj, `blocked/${scope}`, now + HOUR);
  return {
    block,
    isBlocked: () => memory.get(cnpj, `blocked/${scope}`) > now,
    /** Counts one use, and blocks when the last `span` now holds more than `allowed`. */
    overuses(what, allowed, span = HOUR) {
      const name = `uses/${scope}/${what}`;
      const uses = [...(memory.get(cnpj, name) ?? []).filter(time => time > now - span), now];
      memory.set(cnpj, name, uses);
      if (uses.length > allowed) block();
      return uses.length > allowed;
    },
  };
}
