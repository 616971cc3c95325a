export { ComparisonScreen as default } from '@/components/features/comparison/ComparisonScreen';
