export { LinkScanner as default } from '@/components/features/productLink/LinkScanner';
