export { PaywallScreen as default } from '@/components/features/paywall/PaywallScreen';
