export { ListRow, type ListRowProps } from './ListRow';
export { ListSection } from './ListSection';
export { PagedList, type PagedQueryResult } from './PagedList';
export { RecordCard, type RecordCardView } from './RecordCard';
