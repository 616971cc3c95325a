export { CheckoutScreen as default } from '@/components/features/checkout/CheckoutScreen';
