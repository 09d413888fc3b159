export { AuditLogScreen as default } from '@/features/audit/screens/audit-log-screen';
