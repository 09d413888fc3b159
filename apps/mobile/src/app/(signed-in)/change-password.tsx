export { ChangePasswordScreen as default } from '@/features/users/screens/change-password-screen';
