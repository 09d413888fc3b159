import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useGetPartnerQuery } from '@/shared/api';

import { FormPlaceholder } from '../components/form-placeholder';
import { PartnerForm } from '../components/partner-form';

export function NewPartnerScreen() {
  const { t } = useTranslation('partners');
  return <PartnerForm title={t('form.newTitle')} />;
}

export function EditPartnerScreen() {
  const { t } = useTranslation('partners');
  const { partnerId } = useLocalSearchParams<{ partnerId: string }>();
  const query = useGetPartnerQuery({ partnerId });
  const title = t('form.editTitle');

  if (!query.currentData) return <FormPlaceholder title={title} query={query} />;
  return <PartnerForm title={title} partner={query.currentData} />;
}
