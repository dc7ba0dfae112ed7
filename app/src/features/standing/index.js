import './strings';

export { DeclarationChip, StatusChip } from './components/StatusChips';
export { issuedOn, nameOfKey, totalOf } from './labels';
export { useOpenDocument } from './useOpenDocument';
