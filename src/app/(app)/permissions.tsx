export { PermissionsScreen as default } from '@/components/permissions/permissions-screen';
