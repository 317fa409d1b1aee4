export { OnboardingFlow as default } from '@/src/components/onboarding/OnboardingFlow';
