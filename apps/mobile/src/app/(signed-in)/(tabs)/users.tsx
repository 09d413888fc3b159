export { UsersScreen as default } from '@/features/users/screens/users-screen';
