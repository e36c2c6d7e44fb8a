import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Banner } from '@/components/controls/Banner';
import { IconAction } from '@/components/controls/IconAction';
import { askToDeleteRegion, reportFailure } from '@/hooks/map/useImagery';
import { useIsOnline } from '@/hooks/map/useMapbox';
import type { LiveRegion } from '@/mapping/imagery/downloader';
import { ageNote, gapsNote, progressText } from '@/mapping/imagery/region';
import { tileCount } from '@/mapping/imagery/tiles';
import { imagery } from '@/state/imagery';
import { momentLabel } from '@/util/wording';

const STATUS = { downloading: 'Downloading. The screen stays on', paused: 'Paused', complete: 'Downloaded' };

export function RegionCard({ region }: { region: LiveRegion }): ReactElement {
  const { id, name, status, problem } = region;
  const [nowMs] = useState(Date.now);
  const age = ageNote(region, nowMs);
  const gaps = gapsNote(region);
  const online = useIsOnline();
  const waiting = status === 'downloading' && (region.waiting || !online);
  return (
    <View style={styles.card}>
      <View style={styles.head}>
        <View style={styles.fill}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="label" tone="label">
            {waiting ? 'Waiting for a connection' : gaps ? 'Has gaps' : STATUS[status]}
          </AppText>
        </View>
        {status === 'downloading' && (
          <IconAction
            icon="pause"
            label={`Pause ${name}`}
            onPress={() => void imagery.pause(id).catch(reportFailure)}
          />
        )}
        {status === 'paused' && (
          <IconAction
            icon="play"
            label={`Resume ${name}`}
            onPress={() => void imagery.resume(id).catch(reportFailure)}
          />
        )}
        <IconAction
          icon="trash-outline"
          label={`Delete ${name}`}
          onPress={() => void askToDeleteRegion(region)}
        />
      </View>
      {status !== 'complete' && (
        <View style={styles.bar}>
          <ProgressBar
            aria-label={`Progress of ${name}`}
            color={palette.accent}
            progress={(region.stored + region.missing) / tileCount(region)}
          />
        </View>
      )}
      <AppText>{progressText(region)}</AppText>
      <AppText
        variant="meta"
        tone="label"
      >{`Zoom ${region.minZoom} to ${region.maxZoom}, ${momentLabel(region.createdAt)}`}</AppText>
      {age && (
        <AppText variant="label" tone="warning">
          {age}
        </AppText>
      )}
      {gaps && (
        <Banner
          kind="warning"
          message={gaps}
          action={{ label: 'Retry', onPress: () => void imagery.retry(id).catch(reportFailure) }}
        />
      )}
      {status === 'paused' && problem && (
        <AppText role="alert" tone="error">
          {problem}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: size.gap, gap: 6, borderRadius: size.radius, backgroundColor: palette.card },
  head: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  bar: { height: 4 },
});
