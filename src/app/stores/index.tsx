export { StoresScreen as default } from '@/components/features/stores/StoresScreen';
