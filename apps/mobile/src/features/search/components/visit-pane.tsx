import { ScrollView, View } from 'react-native';

import { useVisitDetail } from '../lib/use-visit-detail';
import { VisitContent } from './visit-content';
import { VisitSkeleton } from './visit-skeleton';

/** The visit beside the search results, on a landscape tablet. */
export function VisitPane({ visitId }: { visitId: string }) {
  return (
    <ScrollView contentContainerClassName="grow gap-6 p-6">
      <VisitContent query={useVisitDetail(visitId)} hasTwoColumns={false} />
    </ScrollView>
  );
}

export function VisitPaneSkeleton() {
  return (
    <View className="p-6">
      <VisitSkeleton hasTwoColumns={false} />
    </View>
  );
}
