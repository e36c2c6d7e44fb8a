import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { ProjectContext } from '@/hooks/project/useProject';
import { memoryProject } from '@test/support/projects';

import { SpectralTab } from './SpectralTab';

test('a failing source says so, can be tried again, and adds no layer', async () => {
  const scene = { id: 'a', name: 'Ridge', date: '2024-01-02', cloudPct: 12, synthetic: false };
  const source = {
    listScenes: jest.fn().mockRejectedValueOnce(new Error('No index.')).mockResolvedValue([scene]),
    download: jest.fn().mockRejectedValue(new Error('The scene is unreadable.')),
  };
  const project = await memoryProject();
  render(
    <PaperProvider>
      <ProjectContext value={project}>
        <SpectralTab source={source} bbox={[0, 0, 1, 1]} where="here" />
      </ProjectContext>
    </PaperProvider>,
  );
  await screen.findByText('The scenes could not be listed. No index.');
  fireEvent.press(screen.getByText('Try again'));
  await screen.findByText('12% cloud');
  fireEvent.press(screen.getByLabelText('Download Ridge'));
  await screen.findByText('The scene is unreadable.');
  expect(project.all('layer')).toEqual([]);
});
