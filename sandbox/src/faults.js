/**
 * Misbehaviour that a test has asked for, each for so many `times` at a `service` (or at any). Its
 * `kind` is down, lose-reply, hold-xml, slow (`ms`), http (`status`), reply (`cStat`), untidy (`how`)
 * or damaged (`damage`).
 */
export function createFaults() {
  const pending = new Set();
  return {
    /** Gives a function that lifts the fault early. */
    add({ times = 1, ...fault }) {
      const entry = { ...fault, times };
      pending.add(entry);
      return () => void pending.delete(entry);
    },
    take(service) {
      const fault = [...pending].find(each => (each.service ?? service) === service);
      if (fault && --fault.times <= 0) pending.delete(fault);
      return fault;
    },
  };
}
