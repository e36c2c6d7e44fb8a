// The Generic Sensor API, which has Android's signs. Chromium keeps its Magnetometer behind a flag.
import type { PhoneAxes, SensorSample } from '@/geology/structures/compass';

interface BrowserSensor extends PhoneAxes, EventTarget {
  hasReading: boolean;
  start(): void;
  stop(): void;
}
type SensorClass = new (options: { frequency: number }) => BrowserSensor;

const SAMPLE_MS = 100;

const axesOf = ({ x, y, z }: PhoneAxes): PhoneAxes => ({ x, y, z });

export function watchCompass(onSample: (sample: SensorSample) => void, onMissing: () => void): () => void {
  const { Accelerometer, Magnetometer } = globalThis as unknown as Partial<Record<string, SensorClass>>;
  if (!Accelerometer || !Magnetometer) {
    onMissing();
    return () => undefined;
  }
  const sensors = [Accelerometer, Magnetometer].map((Sensor) => new Sensor({ frequency: 1000 / SAMPLE_MS }));
  for (const sensor of sensors) {
    sensor.addEventListener('error', onMissing);
    sensor.start();
  }
  // A browser raises no event while a reading stays the same, so it is polled.
  const timer = setInterval(() => {
    if (!sensors.every((sensor) => sensor.hasReading)) return;
    onSample({ up: axesOf(sensors[0]), fieldMicrotesla: axesOf(sensors[1]) });
  }, SAMPLE_MS);
  return () => {
    clearInterval(timer);
    sensors.forEach((sensor) => sensor.stop());
  };
}
