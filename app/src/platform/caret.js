/** Where a text field's caret stands after the change that this event reports. */
export const caretAfter = ({ nativeEvent: { selection, text } }) => selection?.end ?? text.length;

export const placeCaret = (field, at) => field.setSelection(at, at);
