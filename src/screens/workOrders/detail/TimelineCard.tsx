import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CardHeader, Column, Row, Text } from '../../../components/common';
import { t } from '../../../i18n';
import { formatRelativeDateTime, joinParts } from '../../../i18n/format';
import { useShop } from '../../../store/shopContext';
import { RADII, SPACING, useTheme } from '../../../theme';
import type { OrderProps } from '../orderProps';
import { NoteSheet } from './NoteSheet';
import { toTimeline, type TimelineEntry } from './timeline.view';

function TimelineRow({ entry }: { entry: TimelineEntry }): ReactNode {
  const { colors } = useTheme();
  const { today, getMemberName } = useShop();
  return (
    <Row accessible align="flex-start">
      <View style={[styles.marker, { backgroundColor: colors[entry.tone] }]} />
      <Column isFlexible>
        <Text>{entry.text}</Text>
        <Text variant="metadata">
          {joinParts(formatRelativeDateTime(entry.at, today), getMemberName(entry.memberId))}
        </Text>
      </Column>
    </Row>
  );
}

export function TimelineCard({ order }: OrderProps): ReactNode {
  const { getMemberName } = useShop();
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  return (
    <Card>
      <CardHeader
        icon={History}
        title={t('workOrders.timeline.title')}
        action={{
          icon: Plus,
          label: t('common.note'),
          accessibleLabel: t('workOrders.note.add'),
          isWriteAction: true,
          onPress: () => setIsNoteOpen(true),
        }}
      />
      {toTimeline(order, getMemberName).map((entry) => (
        <TimelineRow key={entry.id} entry={entry} />
      ))}
      {isNoteOpen && <NoteSheet order={order} onClose={() => setIsNoteOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 8,
    height: 8,
    marginTop: 6,
    marginHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
