// The names that the list and the detail use. Their actions stay disabled until they are built.
export const usePdfActions = () => ({ available: false });
export const ShareSeveralSheet = () => null;
