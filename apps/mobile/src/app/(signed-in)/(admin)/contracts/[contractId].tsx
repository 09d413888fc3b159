export { EditContractScreen as default } from '@/features/partners/screens/contract-screens';
