export { ReceiptImportScreen as default } from '@/components/features/receipt/ReceiptImportScreen';
