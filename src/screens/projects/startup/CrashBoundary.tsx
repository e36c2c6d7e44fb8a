import { Component, type ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { draftDropped } from '@/state/drafts';
import { store } from '@/state/store';
import type { Workspace } from '@/state/workspace';
import { failureText } from '@/storage/files/failure';

import { StartupMessage } from './StartupMessage';

interface Props {
  workspace: Workspace;
  children: ReactNode;
}

interface State {
  fault: string | null;
}

/** The app reopens the last project and its forms, so a fault there must leave a way out. */
export class CrashBoundary extends Component<Props, State> {
  state: State = { fault: null };

  static getDerivedStateFromError(cause: unknown): State {
    return { fault: failureText(cause) };
  }

  render(): ReactNode {
    if (this.state.fault === null) return this.props.children;
    const draftKeys = Object.keys(store.getState().drafts);
    const retry = (): void => this.setState({ fault: null });
    const retryWithoutDrafts = (): void => {
      draftKeys.forEach((key) => store.dispatch(draftDropped(key)));
      retry();
    };
    return (
      <StartupMessage message={`This screen failed. Your saved records are safe. (${this.state.fault})`}>
        <ActionButton label="Try again" onPress={retry} />
        {draftKeys.length > 0 && (
          <ActionButton kind="destructive" label="Discard the open form" onPress={retryWithoutDrafts} />
        )}
        <ActionButton
          kind="secondary"
          label="Projects"
          onPress={() => this.props.workspace.switchTo(null).then(retry)}
        />
      </StartupMessage>
    );
  }
}
