// A browser may clear a site's files unless it has granted persistent storage, as it does to an installed app.
import { Listeners } from '@/util/listeners';

import type { StorageRisk } from './storageRiskType';

type InstallOffer = Event & { prompt(): Promise<unknown> };

const listeners = new Listeners();
let granted = true;
let install: StorageRisk['install'] = null;
let risk: StorageRisk | null = null;

function update(): void {
  risk = granted ? null : { install };
  listeners.tell();
}

async function askToPersist(): Promise<void> {
  // Firefox asks the user, who may never answer.
  granted = await navigator.storage.persisted();
  update();
  granted ||= await navigator.storage.persist();
  update();
}

addEventListener('beforeinstallprompt', (offer) => {
  install = () => {
    // An offer can be shown only once.
    install = null;
    update();
    void (offer as InstallOffer).prompt();
  };
  update();
});
addEventListener('appinstalled', askToPersist);
// Without storage the app does not start, and says so.
askToPersist().catch(() => undefined);

export const storageRisk = { subscribe: listeners.subscribe, current: (): StorageRisk | null => risk };
