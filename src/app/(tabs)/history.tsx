export { HistoryScreen as default } from '@/components/features/history/HistoryScreen';
