export { BackupScreen as default } from '@/src/components/backup/BackupScreen';
