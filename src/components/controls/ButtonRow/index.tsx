// Buttons share a row as fields do. Put Cancel or Back on the left, and the main action on the right.
export { FieldRow as ButtonRow } from '@/components/controls/FieldRow';
