import './strings';

export { BookmarkStar } from './components/BookmarkStar';
export { DocumentPane } from './components/DocumentPane';
export { screens } from './routes';
export { useMarks } from './useMarks';
