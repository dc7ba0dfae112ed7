import { MODEL_NAMES, Refusal } from '#core';
import { readDocument } from '../model/document.js';
import { writePdf } from './drawing/file.js';
import { correctionLetter } from './forms/correctionLetter.js';
import { couponExtract } from './forms/couponExtract.js';
import { dacte, dacteOs } from './forms/dacte.js';
import { danfe } from './forms/danfe.js';
import { danfeNfce } from './forms/danfeNfce.js';
import { sampleCodesSheet } from './forms/sampleCodes.js';
import { summarySheet } from './forms/summary.js';
import { forPaper } from './forPaper.js';

/*
 * Each function gives the bytes of a PDF, and the same input gives the same bytes. `marks` is
 * `{ authority, standing, check, protocol, authorizedAt, cancelledAt, deadline, correction }`, where
 * `standing` is core's `marksOf`; docs/forms.md says what each prints.
 */

const FORMS = { 55: danfe, 65: danfeNfce, 57: dacte, 67: dacteOs, 59: couponExtract };

/** The official form of an NF-e, NFC-e, CT-e, CT-e OS or CF-e. */
export async function printXml(xmlBytes, marks = {}) {
  const document = forPaper(readDocument(xmlBytes), marks);
  const { model, number, issuer } = document;
  const title = `${MODEL_NAMES[model]} ${number} - ${issuer.name}`;
  return writePdf(title, [...FORMS[model](document, marks), ...correctionLetter(marks, document)]);
}

/** Whether `printXml` would take this XML. */
export function fitsItsForm(xmlBytes) {
  try {
    const document = forPaper(readDocument(xmlBytes), {});
    return FORMS[document.model](document, {}).length > 0;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

/** One page for a document whose XML is not held. */
export async function printSummary(document, marks = {}) {
  const { title, pages } = summarySheet(document, marks);
  return writePdf(title, [...pages, ...correctionLetter(marks)]);
}

/** The given zero-based pages of an imported PDF, with the marks stamped on. */
export async function printImported(pdfBytes, pages, marks = {}) {
  // pdf-lib takes half a second to load, in each thread, and our own forms do without it.
  const { markedPages } = await import('./imported/markedPages.js');
  return markedPages(pdfBytes, pages, marks, correctionLetter(marks));
}

/** Large codes to try the scanner on, from `[{ title, note, barcode, qr }]`. */
export const printSampleCodes = async (samples, title) =>
  writePdf(title, sampleCodesSheet(samples, title));
