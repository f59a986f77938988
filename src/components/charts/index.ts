export { BarChart } from './BarChart';
export type { Bar } from './barLayout';
export { DonutChart, type Slice } from './DonutChart';
