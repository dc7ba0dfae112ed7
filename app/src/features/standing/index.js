import './strings';

export { selectBranchCopies, useBranchCopies } from './branchCopies';
export { DeclarationChip } from './components/DeclarationChip';
export { StandingChips } from './components/StandingChips';
export { formName, issuedOn, nameOfKey, totalOf } from './labels';
export { useObjectionWords } from './useObjectionWords';
export { useOpenDocument } from './useOpenDocument';
export { TONES, useStandingLabel } from './useStandingLabel';
export { useToday } from './useToday';
