import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Banner } from '@/components/controls/Banner';
import { ProgressDialog } from '@/components/controls/ProgressDialog';
import { Sheet } from '@/components/controls/Sheet';
import { WordAction } from '@/components/controls/WordAction';
import type { LatLon } from '@/coordinates/position';
import { pickFile } from '@/device/files/filePicker';
import { shareContent } from '@/device/files/sharing';
import { importLayer, layerKmz } from '@/exchange/kml/layerFiles';
import { KMZ_TYPE } from '@/exchange/kml/writeKml';
import { useProject } from '@/hooks/project/useProject';
import { useAppDispatch } from '@/hooks/useAppState';
import { useLongJob } from '@/hooks/useLongJob';
import { useChangeVisibility, useShownSet } from '@/hooks/visibility/useShownSet';
import { moved } from '@/mapping/layers/layerView';
import { placesOf } from '@/mapping/layers/shapes';
import { layerLookSet, layersOrdered } from '@/state/layers';
import { MARKER_KIND_LABELS, MARKER_KINDS, type MarkerKind } from '@/visibility/view';
import { shareText } from '@/visibility/wording';

import { LayerOptions } from './LayerOptions';
import { LayerRow } from './LayerRow';
import type { StackedLayer } from './useLayerStack';

interface Props {
  stack: readonly StackedLayer[];
  onFrame: (places: LatLon[]) => void;
  onVisibility: (kind: MarkerKind) => void;
  onClose: () => void;
}

function MarkerRow({ kind, onPress }: { kind: MarkerKind; onPress: () => void }): ReactElement {
  const shownSet = useShownSet(kind);
  const change = useChangeVisibility();
  return (
    <LayerRow
      name={MARKER_KIND_LABELS[kind]}
      detail={`${shareText(shownSet)} shown`}
      icon={kind === 'point' ? 'ellipse' : 'triangle'}
      on={shownSet.choices.on}
      onSwitch={(on) => change({ type: 'master', kind, on })}
      onPress={onPress}
    />
  );
}

export function LayersPanel({ stack, onFrame, onVisibility, onClose }: Props): ReactElement {
  const project = useProject();
  const dispatch = useAppDispatch();
  const job = useLongJob();
  const [openId, setOpenId] = useState<string>();
  const [outcome, setOutcome] = useState('');
  const [failed, setFailed] = useState('');
  const ids = stack.map(({ id }) => id);
  const move = (from: number, by: number): void => void dispatch(layersOrdered(moved(ids, from, from + by)));

  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const openRow = useRef<View>(null);
  const openIndex = stack.findIndex(({ id }) => id === openId);
  // A row that is opened or moved goes to the top, so that its actions are in view. It is laid out first.
  useEffect(() => {
    const frame = requestAnimationFrame(() =>
      openRow.current?.measureLayout(content.current!, (_, y) =>
        scroller.current?.scrollTo({ y, animated: false }),
      ),
    );
    return () => cancelAnimationFrame(frame);
  }, [openIndex]);
  useEffect(() => {
    if (outcome || job.failure) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [outcome, job.failure]);

  const importFile = (): Promise<void> =>
    job.run('Importing the layer', async (onProgress) => {
      setOutcome('');
      setOpenId(undefined);
      const file = await pickFile();
      if (!file) return;
      setFailed(`${file.name} was not imported.`);
      const { layerId, summary } = await importLayer(project, file, onProgress).finally(() => file.release());
      setOutcome(`${file.name}: ${summary}`);
      onFrame(placesOf(project.childrenOf('shape', layerId), project.get('layer', layerId)!.pictures));
    });

  const exportLayer = ({ id, name }: StackedLayer): Promise<void> =>
    job.run('Writing the KMZ', async (onProgress) => {
      setFailed(`${name} was not exported.`);
      await shareContent(
        { name: `${name}.kmz`, mimeType: KMZ_TYPE },
        await layerKmz(project, id, onProgress),
      );
    });

  return (
    <Sheet
      visible
      modal={false}
      title="Layers"
      scrollRef={scroller}
      onClose={onClose}
      actions={
        <WordAction icon="add" label="Import KMZ" accessibleName="Import KMZ or KML" onPress={importFile} />
      }
    >
      <View ref={content} collapsable={false} style={styles.content}>
        {job.failure ? (
          <Banner kind="error" message={`${failed} ${job.failure}`} />
        ) : (
          !!outcome && <Banner message={outcome} />
        )}
        <View role="list" style={styles.list}>
          {MARKER_KINDS.map((kind) => (
            <MarkerRow key={kind} kind={kind} onPress={() => onVisibility(kind)} />
          ))}
          {stack.map((layer, index) => (
            <LayerRow
              key={layer.id}
              ref={index === openIndex ? openRow : undefined}
              name={layer.name}
              detail={layer.detail}
              icon={layer.icon}
              on={layer.visible}
              onSwitch={(visible) => dispatch(layerLookSet({ id: layer.id, visible }))}
              onPress={() => setOpenId(openId === layer.id ? undefined : layer.id)}
              drag={{ onLift: () => setOpenId(undefined), onDrop: (rows) => move(index, rows) }}
            >
              {index === openIndex && (
                <LayerOptions
                  layer={layer}
                  onZoom={() => onFrame(layer.places())}
                  onRaise={index > 0 ? () => move(index, -1) : undefined}
                  onLower={index < stack.length - 1 ? () => move(index, 1) : undefined}
                  onExport={project.get('layer', layer.id) && (() => exportLayer(layer))}
                />
              )}
            </LayerRow>
          ))}
        </View>
      </View>
      {stack.length === 0 && (
        <AppText variant="label" tone="label">
          Import a KMZ or KML, or draw on the map. Tracks and downloads are listed here too.
        </AppText>
      )}
      <ProgressDialog {...job.dialog} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: size.gap }, list: { marginHorizontal: -10 } });
