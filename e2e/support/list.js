/** A phone's cards, or the rows of a wide window's table. */
export const cards = page => page.getByTestId(/^document-(card|row)$/).filter({ visible: true });

/** The list's card or row for the document with this number. */
export const card = (page, number) =>
  cards(page).filter({
    has: page.getByText(`Nº ${number} /`).or(page.getByLabel(new RegExp(`Nº ${number}$`))),
  });

export const longPress = locator => locator.click({ delay: 800 });
