import { View } from 'react-native';

import type { AuditEntry } from '@/shared/api';
import { IconTile, Text } from '@/shared/components/ui';
import { joinDetails } from '@/shared/lib/join-details';

import { formatTransition } from '../lib/describe-changes';
import { isTimelineField } from '../lib/timeline-fields';
import { useEntryDescription } from '../lib/use-entry-description';

type TimelineEventProps = { entry: AuditEntry; timeZone: string; isLast: boolean };

function TimelineEvent({ entry, timeZone, isLast }: TimelineEventProps) {
  const { appearance, title, author, time, changes, voidNotice } = useEntryDescription(
    entry,
    timeZone,
  );
  return (
    <View accessible role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <IconTile {...appearance} size={36} />
        {!isLast && <View className="my-1 w-0.5 flex-1 rounded-full bg-divider" />}
      </View>
      <View className={`flex-1 gap-1 ${isLast ? '' : 'pb-5'}`}>
        <View>
          <Text variant="label" className={entry.void ? 'line-through' : undefined}>
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {joinDetails(author, time)}
          </Text>
        </View>
        {changes
          .filter((change) => isTimelineField(entry, change.field))
          .map((change) => (
            <Text key={change.field} color="muted">
              {change.label} <Text weight="semibold">{formatTransition(change)}</Text>
            </Text>
          ))}
        {entry.reason ? <Text>“{entry.reason}”</Text> : null}
        {voidNotice ? (
          <Text variant="caption" color="danger">
            {voidNotice}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** A visit's audit trail, oldest first. */
export function AuditTimeline({ entries, timeZone }: { entries: AuditEntry[]; timeZone: string }) {
  return (
    <View role="list" className="pt-2">
      {entries.map((entry, index) => (
        <TimelineEvent
          key={entry.id}
          entry={entry}
          timeZone={timeZone}
          isLast={index === entries.length - 1}
        />
      ))}
    </View>
  );
}
