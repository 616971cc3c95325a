export { NotFoundScreen as default } from '@/components/features/navigation/NotFoundScreen';
