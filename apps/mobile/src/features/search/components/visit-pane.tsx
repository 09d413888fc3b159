import { ScrollView } from 'react-native';

import { useVisitDetail } from '../lib/use-visit-detail';
import { VisitContent } from './visit-content';

/** The visit beside the search results, on a landscape tablet. */
export function VisitPane({ visitId }: { visitId: string }) {
  return (
    <ScrollView contentContainerClassName="grow gap-6 p-6">
      <VisitContent query={useVisitDetail(visitId)} hasTwoColumns={false} />
    </ScrollView>
  );
}
