export { ListRow, type ListRowProps } from './ListRow';
export { PagedList, type PagedQueryResult } from './PagedList';
export { RecordCard, type RecordCardView } from './RecordCard';
