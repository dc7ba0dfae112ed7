import { Refusal } from '#core';
import { instantOf } from '../../formats/model/nodes.js';
import { parseXml, textAt } from '../../formats/xml/tree.js';

// What replies and the items inside them share.

/** The tree, or undefined for what is no XML or is cut short. */
export function parsed(xml) {
  try {
    return parseXml(xml);
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

export const authorizationOf = node => ({
  protocol: textAt(node, 'nProt') || null,
  authorizedAt: instantOf(textAt(node, 'dhRecbto')),
  digest: textAt(node, 'digVal') || null,
});
