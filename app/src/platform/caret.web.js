export const caretAfter = event => event.target.selectionEnd;

export const placeCaret = (field, at) => field.setSelectionRange(at, at);
