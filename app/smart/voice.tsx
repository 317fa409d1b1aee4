export { VoiceScreen as default } from '@/src/components/smart/VoiceScreen';
