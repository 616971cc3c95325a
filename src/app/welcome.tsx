export { WelcomeScreen as default } from '@/components/features/welcome/WelcomeScreen';
