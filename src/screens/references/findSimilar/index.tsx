import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Banner } from '@/components/controls/Banner';
import { EmptyState } from '@/components/controls/EmptyState';
import { Screen } from '@/components/controls/Screen';
import { ReferencePhoto } from '@/components/media/ReferencePhoto';
import { RecordCard } from '@/components/records/RecordCard';
import { useCloseWhenDeleted } from '@/hooks/project/useCloseWhenDeleted';
import { useProject, useRecord } from '@/hooks/project/useProject';
import type { ScreenProps } from '@/navigation/routes';
import { scoreText } from '@/similarity/ranking';

import { useSimilar } from './useSimilar';

const NAMED_AT_MOST = 5;

export function SimilarScreen({ navigation, route }: ScreenProps<'Similar'>): ReactElement {
  const { mediaId } = route.params;
  const project = useProject();
  const photo = useRecord('media', mediaId);
  useCloseWhenDeleted(!photo);
  const { found, failure, progress } = useSimilar(photo);
  const unread = found?.unread ?? [];

  return (
    <Screen scroll title="Similar specimens" onBack={navigation.goBack}>
      <View style={styles.query}>
        <ReferencePhoto file={photo?.file} />
        <AppText variant="label" tone="label" style={styles.fill}>
          Scores run from 0 to 1, and say how alike two photos look. They do not identify the rock.
        </AppText>
      </View>
      {!!failure && <Banner kind="error" message={failure} />}
      {!found && !failure && (
        <EmptyState message="Reading photos. Each is read only once.">
          <View>
            <ProgressBar
              aria-label="Reading photos"
              indeterminate={progress === undefined}
              progress={progress}
            />
          </View>
        </EmptyState>
      )}
      {unread.length > 0 && (
        <Banner
          kind="warning"
          message={`Photos that cannot be read were left out: ${unread.slice(0, NAMED_AT_MOST).join(', ')}${unread.length > NAMED_AT_MOST ? ' and more' : ''}. Add them again in References.`}
        />
      )}
      {found?.matches.length === 0 && (
        <EmptyState
          icon="albums-outline"
          message="Nothing to compare with. Add specimens with photos on the References tab."
        />
      )}
      {found?.matches.map(({ specimenId, photoId, score }, place) => {
        const specimen = project.get('specimen', specimenId);
        return (
          <RecordCard
            key={specimenId}
            title={`${place + 1}. ${specimen?.rockName}`}
            subtitle={project.get('collection', specimen?.collectionId)?.name}
            leading={<ReferencePhoto file={project.get('media', photoId)?.file} />}
            facts={[{ icon: 'git-compare-outline', text: `Score ${scoreText(score)}`, tone: 'accent' }]}
            onPress={() => navigation.navigate('Comparison', { mediaId, photoId, score })}
          />
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  query: { flexDirection: 'row', alignItems: 'center', gap: size.gap },
  fill: { flex: 1 },
});
