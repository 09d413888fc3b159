export { NewContractScreen as default } from '@/features/partners/screens/contract-screens';
