import { writePdf } from '../../formats/printing/drawing/file.js';
import { goodsReport } from '../../formats/printing/forms/goodsReport.js';

/** Runs in a worker. */
export default function drawReport({ report, marks }) {
  const { title, pages } = goodsReport(report, marks);
  return writePdf(title, pages);
}
