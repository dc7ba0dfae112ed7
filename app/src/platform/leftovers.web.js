// A browser's chooser makes no copies, and its storage is in no backup of ours to decline.

export const erasePickersCopies = () => {};

export const keepOutOfBackups = async () => {};
