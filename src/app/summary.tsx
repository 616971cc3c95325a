export { SummaryScreen as default } from '@/components/features/summary/SummaryScreen';
