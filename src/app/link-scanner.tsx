export { LinkScanner as default } from '@/components/features/product-link/LinkScanner';
