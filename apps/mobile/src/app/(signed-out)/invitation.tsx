export { InvitationScreen as default } from '@/features/users/screens/invitation-screen';
