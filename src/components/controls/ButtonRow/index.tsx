// Buttons share a row exactly as fields do: the way back on the left, the way forward on the right.
export { FieldRow as ButtonRow } from '@/components/controls/FieldRow';
