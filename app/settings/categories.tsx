export { CategoriesScreen as default } from '@/src/components/categories/CategoriesScreen';
