export { ReviewScreen as default } from '@/features/review/screens/review-screen';
