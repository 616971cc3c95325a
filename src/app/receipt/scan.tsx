export { ReceiptScannerScreen as default } from '@/components/features/receipt/ReceiptScannerScreen';
