const KEPT_MS = 60_000;

const asFile = ({ bytes, name, type }) => new File([bytes], name, { type });

const followLink = (href, download) =>
  Object.assign(document.createElement('a'), { href, download }).click();

/** The browser shows its own download, so there is nothing to add. */
export async function saveFile(file) {
  const url = URL.createObjectURL(asFile(file));
  followLink(url, file.name);
  setTimeout(() => URL.revokeObjectURL(url), KEPT_MS);
}

export async function shareFile(file) {
  const content = { files: [asFile(file)] };
  if (navigator.canShare?.(content)) {
    const tapExpired = navigator.userActivation?.isActive === false;
    try {
      await navigator.share(content);
      return undefined;
    } catch (error) {
      // The user closed the sheet, or one is open.
      if (error.name === 'AbortError' || error.name === 'InvalidStateError') return undefined;
      // The file took too long for the tap to count. Otherwise the browser refuses its type.
      if (tapExpired) return 'tapAgain';
    }
  }
  await saveFile(file);
  return 'downloaded';
}

/** Through the share sheet, or in a new email where the browser has none. */
export async function shareText({ title, text }) {
  if (navigator.share) {
    return navigator.share({ title, text }).catch(error => {
      if (error.name !== 'AbortError') throw error;
    });
  }
  const [subject, body] = [title, text.replaceAll('\n', '\r\n')].map(encodeURIComponent);
  return void window.open(`mailto:?subject=${subject}&body=${body}`, '_self');
}

let printFrame = null;

export function eraseOutgoing() {
  if (printFrame) URL.revokeObjectURL(printFrame.src);
  printFrame?.remove();
}

/** Prints the PDF from a frame of its own. Phone browsers cannot, but their share sheet can. */
export function printFile(file) {
  if (!navigator.pdfViewerEnabled || matchMedia('(pointer: coarse)').matches)
    return shareFile(file);
  eraseOutgoing();
  const frame = Object.assign(document.createElement('iframe'), {
    title: file.name,
    src: URL.createObjectURL(asFile(file)),
  });
  // A frame that is not displayed does not load its PDF in every browser.
  frame.style.cssText = 'position: fixed; width: 1px; height: 1px; border: 0; visibility: hidden';
  printFrame = frame;
  return new Promise(resolve => {
    frame.onload = resolve;
    document.body.append(frame);
  }).then(() => frame.contentWindow.print());
}

export const downloadsByItself = true;

/** The browser streams it to disk by itself, so there is no file to give back. */
export async function downloadLarge({ url, name }) {
  followLink(url, name);
  return null;
}
