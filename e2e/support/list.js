export const cards = page => page.getByTestId('document-card').filter({ visible: true });

/** The list's card for the document with this number. */
export const card = (page, number) => cards(page).filter({ hasText: `Nº ${number} /` });

export const longPress = locator => locator.click({ delay: 800 });
