export { ListScreen as default } from '@/components/features/list/ListScreen';
