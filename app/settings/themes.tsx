export { ThemesScreen as default } from '@/src/components/themes/ThemesScreen';
