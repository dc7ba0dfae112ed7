import { ArrivalCard } from './ArrivalCard';
import { ContentsCards } from './ContentsCards';
import { FreightCard } from './FreightCard';

/** The dock's part of a document's detail. */
export function DockSections({ document }) {
  return (
    <>
      <ArrivalCard document={document} />
      <ContentsCards key={document.accessKey} document={document} />
      <FreightCard document={document} />
    </>
  );
}
