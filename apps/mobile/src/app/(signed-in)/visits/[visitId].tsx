export { VisitDetailScreen as default } from '@/features/search/screens/visit-detail-screen';
