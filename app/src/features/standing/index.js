import './strings';

export { DeclarationChip } from './components/DeclarationChip';
export { StandingChips } from './components/StandingChips';
export { issuedOn, nameOfKey, totalOf } from './labels';
export { useOpenDocument } from './useOpenDocument';
export { TONES, useStandingLabel } from './useStandingLabel';
