import type { Track } from '@tidelle/api-client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Button, Chip, Column, ListGroup, SectionHeader, StateView, Text } from '../common';
import { TrackRow } from './TrackRow';

const CATEGORY_FILTERS = ['all', 'relax', 'sleep', 'focus', 'rest'] as const;
const TRACK_KINDS = ['sound', 'frequency'] as const;

interface TrackLibraryProps {
  tracks: Track[];
  onRefresh: () => void;
}

export function TrackLibrary({ tracks, onRefresh }: TrackLibraryProps) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof CATEGORY_FILTERS)[number]>('all');
  const visibleTracks = tracks.filter(({ category }) => filter === 'all' || category === filter);
  const sections = TRACK_KINDS.map((kind) => ({
    kind,
    tracks: visibleTracks.filter((track) => track.kind === kind),
  })).filter((section) => section.tracks.length > 0);

  return (
    <>
      {tracks.length > 0 && (
        <ScrollView
          horizontal
          role="radiogroup"
          accessibilityLabel={t('wellbeing.categoryFilter')}
          showsHorizontalScrollIndicator={false}
          style={styles.filters}
          contentContainerStyle={styles.filterContent}
        >
          {CATEGORY_FILTERS.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`wellbeing.categories.${option}`)}
              selected={option === filter}
              onPress={() => setFilter(option)}
            />
          ))}
        </ScrollView>
      )}
      {sections.map((section) => (
        <Column key={section.kind} gap="sm">
          <SectionHeader title={t(`wellbeing.kinds.${section.kind}`)} />
          <ListGroup>
            {section.tracks.map((track) => (
              <TrackRow key={track.id} track={track} />
            ))}
          </ListGroup>
        </Column>
      ))}
      {sections.length > 0 ? (
        <Text variant="caption" color="textMuted" align="center" style={styles.footnote}>
          {t('wellbeing.library.footnote')}
        </Text>
      ) : (
        <StateView
          icon="musical-notes"
          title={t('wellbeing.library.emptyTitle')}
          message={t('wellbeing.library.emptyMessage')}
        >
          <Button icon="refresh" label={t('wellbeing.library.refresh')} onPress={onRefresh} />
        </StateView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  filterContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  footnote: { paddingHorizontal: SPACING.xl },
});
