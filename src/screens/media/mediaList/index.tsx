import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/controls/EmptyState';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { MediaTile } from '@/components/media/MediaTile';
import { RecordList } from '@/components/records/RecordList';
import { useOwnerTitle } from '@/hooks/project/useOwnerTitle';
import { useRecords } from '@/hooks/project/useProject';
import { TabScreen } from '@/navigation/TabScreen';
import { newestFirst } from '@/records/kinds/media';
import type { Media } from '@/records/register';

const COLUMNS = [0, 1, 2];

function OwnedTile({ media }: { media: Media }): ReactElement {
  return <MediaTile media={media} caption={useOwnerTitle(media.ownerId)} />;
}

function tileRow(row: Media[]): ReactElement {
  return (
    <View style={styles.row}>
      {COLUMNS.map((column) => (
        <View key={column} style={styles.cell}>
          {row[column] && <OwnedTile media={row[column]} />}
        </View>
      ))}
    </View>
  );
}

export function MediaScreen(): ReactElement {
  const media = useRecords('media');
  const rows = useMemo(() => {
    const sorted = newestFirst(media);
    return sorted.flatMap((_, place) =>
      place % COLUMNS.length ? [] : [sorted.slice(place, place + COLUMNS.length)],
    );
  }, [media]);
  return (
    <TabScreen>
      <RecordList
        items={rows}
        keyOf={([first]) => first.id}
        renderItem={tileRow}
        header={<SectionTitle title={`Media (${media.length})`} />}
        empty={
          <EmptyState
            icon="images-outline"
            message="No media yet. Open a point, hole or sample to add a photo, video, audio note or sketch."
          />
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8 }, cell: { flex: 1, minWidth: 0 } });
